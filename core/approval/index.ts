export type * from './schema';
export * from './vocabulary';
