export * from './searchText';
export * from './uuid';
