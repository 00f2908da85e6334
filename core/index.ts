export * from './access';
export * from './approval';
export * from './forms';
export * from './limits';
export * from './people';
export * from './refusal';
export * from './templates';
export * from './text';
