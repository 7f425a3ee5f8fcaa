export * from './pairing';
export * from './routes';
