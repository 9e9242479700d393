import format1 from './format1';

/**
 * A reader for each earlier format, newest first. Each gives fragments in today's shapes (see
 * assemble.js), which the next save stores. docs/storage.md says what a reader provides.
 */
export const MIGRATIONS = [format1];
