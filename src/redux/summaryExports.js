export { selectKnownInsights } from './storedSlice';
