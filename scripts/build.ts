// Builds the server and the web app into dist/. `npm run build -- server` builds only the server.
import { buildProduct } from './support/build-product';

await buildProduct(process.argv[2] === 'server' ? ['server'] : undefined);
