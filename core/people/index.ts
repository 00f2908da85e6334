export * from './checks';
export * from './credentials';
export * from './describe-changes';
export * from './directory';
export * from './roles';
export * from './roster';
export type * from './schema';
export * from './setup';
export * from './stand-ins';
