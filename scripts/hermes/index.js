import { deepStrictEqual } from 'node:assert';

import { historyWith, kicks, randomHistory, session } from '../../test/histories';
import { hasHermes, runOnHermes, runOnNode } from './engines';

const SCENARIO = require.resolve('./scenario');

const HISTORIES = {
  'no shots': historyWith([session([], { open: true })]),
  'one shot': historyWith([session(kicks(7, 1))]),
  'a month': randomHistory({ shots: 600, seed: 1 }),
  'a year': randomHistory({ shots: 7000, seed: 2 }),
  'one open session': randomHistory({ shots: 1200, seed: 3, shape: 'endless' }),
  'a session for each shot': randomHistory({ shots: 400, seed: 4, shape: 'singles' }),
};

if (hasHermes) {
  const onNode = runOnNode(SCENARIO, HISTORIES);
  const onHermes = runOnHermes(SCENARIO, HISTORIES);
  for (const name of Object.keys(HISTORIES)) {
    deepStrictEqual(onHermes[name], onNode[name]);
    console.log(`${name}: Hermes and Node agree`);
  }
} else {
  console.log(`Skipped: no Hermes VM is published for ${process.platform} on ${process.arch}.`);
}
