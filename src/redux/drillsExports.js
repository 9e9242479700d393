export * from './drillSelectors';
