// Checks all of the phone builds that can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT, run } from './run.js';

const OUT = path.join(ROOT, 'dist');
const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const node = (script, args, options) =>
  run('node', [`node_modules/react-native/${script}`, ...args], options);
const captured = { stdio: ['ignore', 'pipe', 'inherit'], encoding: 'utf8', maxBuffer: 2 ** 26 };

fs.rmSync(OUT, { recursive: true, force: true });
fs.mkdirSync(OUT);

for (const platform of PLATFORMS) {
  const bundle = path.join(OUT, `${platform}.bundle`);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'assets-dest': path.join(OUT, platform),
  };
  node(
    'cli.js',
    ['bundle', ...Object.entries(options).map(([name, value]) => `--${name}=${value}`)],
    captured,
  );
  const hermesc = path.join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC[process.platform],
  );
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
  console.log(
    `${platform}: ${(fs.statSync(`${bundle}.hbc`).size / 2 ** 20).toFixed(1)} MB of Hermes bytecode`,
  );
}

const { dependencies: linked } = JSON.parse(node('cli.js', ['config'], captured));
const { devDependencies } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json')));
const hasPodspec = (name) =>
  fs.readdirSync(path.join(ROOT, 'node_modules', name)).some((file) => file.endsWith('.podspec'));
const native = Object.keys(devDependencies).filter(
  (name) => name !== 'react-native' && hasPodspec(name),
);
for (const platform of PLATFORMS) {
  const unlinked = native.filter((name) => !linked[name]?.platforms[platform]);
  assert.deepEqual(unlinked, [], `Not autolinked on ${platform}`);
}
console.log(`autolinking: ${native.length} native libraries on both platforms`);

const generated = path.join(OUT, 'codegen');
node(
  'scripts/generate-codegen-artifacts.js',
  ['-p', ROOT, '-t', 'all', '-o', generated, '-f'],
  captured,
);
const files = fs.readdirSync(generated, { recursive: true });
const providers = files.find((file) => file.endsWith('RCTModuleProviders.mm'));
// Listed there, the date picker's module stops iOS at launch. patches/ takes it out.
assert.doesNotMatch(
  fs.readFileSync(path.join(generated, providers), 'utf8'),
  /RNDatePickerManager/,
);
console.log(`codegen: ${files.length} files`);

run('node', ['scripts/checkReaders.js']);
