import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { seed } from './replay';

async function main(file) {
  if (!file) throw new Error('Usage: npm run -s seed -- FILE');
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  const history = JSON.parse(new TextDecoder().decode(bytes));
  console.log(JSON.stringify(await seed(history)));
}

main(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
