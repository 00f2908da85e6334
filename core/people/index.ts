export * from './credentials';
export * from './directory';
export * from './roles';
export type * from './schema';
