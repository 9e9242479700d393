/**
 * Why storage could not be used:
 * - 'unreadable': nothing could be read
 * - 'damaged': a part could not be read; `loss` says what it held
 * - 'newer': a later release wrote the data
 * - 'conflict': another copy of the app has written since this one read
 * - 'full': there is no room
 * - 'fullForUpgrade': there is no room to store an earlier format's data in this one
 */
export class StorageProblem extends Error {
  constructor(problem, { cause, loss } = {}) {
    super(`Storage problem: ${problem}`, { cause });
    this.problem = problem;
    this.loss = loss;
  }
}

// No platform gives this a code. Browsers say "quota", Android's SQLite "disk is full", and iOS
// "out of space" or "No space left".
export const isFull = (error) =>
  /quota|\bfull\b|\bspace\b/i.test(`${error?.name} ${error?.message}`);
