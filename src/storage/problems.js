/**
 * Why storage could not be used:
 * - 'unreadable': a read failed, and may work next time
 * - 'damaged': a stored value is wrong or missing
 * - 'newer': a later release wrote the data
 * - 'conflict': another copy of the app has written since this one read
 * - 'full': there is no room
 */
export class StorageProblem extends Error {
  constructor(problem, cause) {
    super(`Storage problem: ${problem}`, { cause });
    this.problem = problem;
  }
}

export function damaged(cause) {
  throw new StorageProblem('damaged', cause);
}

// No platform gives this a code. Browsers say "quota", Android's SQLite "disk is full", and iOS
// "out of space" or "No space left".
export const isFull = (error) =>
  /quota|\bfull\b|\bspace\b/i.test(`${error?.name} ${error?.message}`);
