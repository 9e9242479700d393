export * from './penaltySelectors';
