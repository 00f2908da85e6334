export { JsonText } from './json-text';
export { storableText } from './request-text';
export { route, type App } from './route';
export { StreamedPage } from './tagged-reply';
export { parseInput } from './validation';
