import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import removals from './removals.json';

// Takes each safeguard out of a copy of the project, and checks that a test then fails.
// removals.json maps a file to its safeguards, and each to [its text, the text without it].
// `npm run safeguards -- reset` tries only those with that word in their name.

const COPIED = [
  'src',
  'test',
  'scripts',
  'App.js',
  'package.json',
  'babel.config.js',
  'jest.config.js',
];
// Quickest first, since the first failure ends the search.
const SUITES = ['src/storage/(?!faults)', 'src/storage/faults', 'src/navigation'];
// The test of size takes longer than the rest of its suite.
const NAMES = '^(?!.*100,000)';

function copyProject() {
  const copy = mkdtempSync(join(tmpdir(), 'penalty-safeguards-'));
  for (const path of COPIED) cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  return copy;
}

/** The name of a test that fails in the copy, if any does. A file that will not load is no test. */
function failingTest(copy) {
  for (const suite of SUITES) {
    const jest = ['node_modules/jest/bin/jest.js', '--json', '--silent', '-t', NAMES, suite];
    const { stdout } = spawnSync(process.execPath, jest, { cwd: copy, maxBuffer: Infinity });
    const tests = JSON.parse(stdout).testResults.flatMap((file) => file.assertionResults);
    const failed = tests.find(({ status }) => status === 'failed');
    if (failed) return failed.fullName;
  }
}

function failingTestWithout(copy, file, [text, without]) {
  const source = readFileSync(file, 'utf8');
  const parts = source.split(text);
  if (parts.length !== 2) throw new Error(`${file} must hold this exactly once: ${text}`);
  writeFileSync(join(copy, file), parts.join(without));
  const failed = failingTest(copy);
  writeFileSync(join(copy, file), source);
  return failed;
}

function tryEach(copy, word = '') {
  const failed = failingTest(copy);
  if (failed) throw new Error(`This fails with every safeguard in place: ${failed}`);
  for (const [file, safeguards] of Object.entries(removals)) {
    for (const name of Object.keys(safeguards).filter((one) => one.includes(word))) {
      const noticedBy = failingTestWithout(copy, file, safeguards[name]);
      console.log(noticedBy ? `ok   ${name}: ${noticedBy}` : `MISSED ${name}`);
      if (!noticedBy) process.exitCode = 1;
    }
  }
}

const copy = copyProject();
try {
  tryEach(copy, process.argv[2]);
} finally {
  rmSync(copy, { recursive: true });
}
