export * from './nearestSites';
export * from './siteBounds';
export * from './siteSearch';
