export * from './terrainTile';
