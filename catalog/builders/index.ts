export * from './conditions';
export * from './fields';
export * from './parts';
export * from './steps';
export * from './template';
