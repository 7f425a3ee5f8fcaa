export * from './entityTypes';
export * from './routes';
