export * from './progressSelectors';
export { selectKnownInsights } from './storedSlice';
