export * from './paint';
export * from './paths';
export * from './random';
export * from './shapes';
export * from './types';
