export * from './api';
export * from './ids';
export * from './outcomes';
export * from './records';
