export * from './ladder';
export * from './measures';
export * from './scale';
