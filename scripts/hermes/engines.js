import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// An entry file's default export takes the input and returns, or resolves to, a result. Both cross
// the process boundary as JSON.

const VM_BY_MACHINE = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const vmForThisMachine = VM_BY_MACHINE[`${process.platform} ${process.arch}`];

export const hasHermes = vmForThisMachine !== undefined;

function bundle(entryFile) {
  const contents = `
    import run from ${JSON.stringify(resolve(entryFile))};
    Promise.resolve(JSON.parse(globalThis.inputJson)).then(run).then(
      (result) => console.log(JSON.stringify({ result })),
      (error) => console.log(JSON.stringify({ failure: String(error?.stack ?? error) })),
    );`;
  return buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
    define: { 'process.env.NODE_ENV': '"production"' },
  }).outputFiles[0].text;
}

function execute(program, flags, code, input) {
  const folder = mkdtempSync(join(tmpdir(), 'penalties-'));
  try {
    const file = join(folder, 'bundle.js');
    const inputJson = JSON.stringify(JSON.stringify(input ?? null));
    writeFileSync(file, `globalThis.inputJson = ${inputJson};\n${code}`);
    const printed = execFileSync(program, [...flags, file], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
    const lastLine = printed.trimEnd().split('\n').at(-1);
    if (!/^{("result"|"failure"|})/.test(lastLine)) {
      throw new Error(`The run never finished. It printed:\n${printed}`);
    }
    const { result, failure } = JSON.parse(lastLine);
    if (failure) throw new Error(failure);
    return result;
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export function runOnHermes(entryFile, input) {
  const shippedGlobals = readFileSync(join(__dirname, 'shippedGlobals.js'), 'utf8');
  const options = { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false };
  const { code } = transformSync(`${shippedGlobals}\n${bundle(entryFile)}`, {
    filename: 'bundle.js',
    sourceType: 'script',
    configFile: false,
    compact: false,
    presets: [[require.resolve('babel-preset-expo'), options]],
  });
  const vm = require.resolve(`hermes-engine-cli/${vmForThisMachine}`);
  return execute(vm, ['-O', '-w'], code, input);
}

export const runOnNode = (entryFile, input) =>
  execute(process.execPath, [], bundle(entryFile), input);
