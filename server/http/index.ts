export { storableText } from './request-text';
export { route, type App } from './route';
export { parseInput } from './validation';
