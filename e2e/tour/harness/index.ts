export { pathOfForm, type Stage } from './stage';
export type { Stop } from './stop';
