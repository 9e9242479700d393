import { deepStrictEqual } from 'node:assert';

import firstRelease from '../../src/storage/samples/version-1.stored.json';
import { historyWith, kicks, randomHistory, session } from '../../test/histories';
import { hasHermes, runOnHermes, runOnNode } from './engines';

const SCENARIO = require.resolve('./scenario');

const HISTORIES = {
  'no shots': historyWith([session([], { open: true })]),
  'one shot': historyWith([session(kicks(7, 1))]),
  'a month': randomHistory({ shots: 600, seed: 1 }),
  'a year': randomHistory({ shots: 7000, seed: 2 }),
  'one long session': randomHistory({ shots: 1200, seed: 3, sessionLength: 1200 }),
  'a session for each shot': randomHistory({ shots: 400, seed: 4, sessionLength: 1 }),
  'what the first release stored': { values: firstRelease },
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
