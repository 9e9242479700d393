import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export { readHistory } from './readHistory';

/** The JSON in the file that an npm script was given, relative to where it was called from. */
export function readJsonFile(file) {
  if (!file) throw new Error('Name a JSON file, as in: npm run -s seed -- FILE');
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** Runs `main(file)`, and prints what it gives as JSON, or else why it failed. */
export async function runCommand(main) {
  try {
    console.log(JSON.stringify(await main(process.argv[2])));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
