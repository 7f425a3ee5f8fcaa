export * from './position';
export * from './routes';
