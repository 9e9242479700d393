export * from './coachSelectors';
