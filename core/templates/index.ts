export * from './categories';
export * from './check-people';
export * from './check-template';
export * from './edit-fields';
export * from './field-keys';
export * from './ordering';
export * from './outline';
export type * from './schema';
export { moveField } from './sections';
