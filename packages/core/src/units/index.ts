export * from './numbers';
export * from './quantities';
export * from './units';
