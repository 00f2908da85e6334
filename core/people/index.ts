export * from './checks';
export * from './credentials';
export * from './describe-changes';
export * from './directory';
export * from './roles';
export type * from './schema';
export * from './setup';
