// Builds, then serves with the sample company. Further arguments go to `serve`: `npm start -- --port 9443`.
import { pathToFileURL } from 'node:url';
import { buildProduct } from './support/build-product';
import { BUILT_CLI } from './support/paths';

await buildProduct();
process.argv.splice(2, 0, 'serve', '--demo');
await import(pathToFileURL(BUILT_CLI).href);
