export { spreadOf } from './spread';
export { trendOf } from './trend';
