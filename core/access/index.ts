export * from './copies';
export * from './records';
export type * from './schema';
export * from './scope';
