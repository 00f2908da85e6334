export { runHourly } from './background';
export { storableText } from './request-text';
export { route, type App, type Call } from './route';
export { parseInput } from './validation';
