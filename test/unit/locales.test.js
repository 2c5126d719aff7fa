import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import en from '../../src/i18n/locales/en/index.js';
import es from '../../src/i18n/locales/es/index.js';

const blanksOf = (text) => [...new Set(JSON.stringify(text ?? '').match(/%\{\w+\}/g))].sort();

const sourcesIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => fs.readFileSync(`${folder}/${file}`, 'utf8'));

const namedIn = (folders, pattern) =>
  folders
    .flatMap(sourcesIn)
    .flatMap((source) => [...source.matchAll(pattern)].map(([, key]) => key));

test('Spanish has every English text, with the same blanks', () => {
  assert.deepEqual(Object.keys(es).sort(), Object.keys(en).sort());
  for (const key of Object.keys(en)) assert.deepEqual(blanksOf(es[key]), blanksOf(en[key]), key);
});

test('no two areas define the same key', async () => {
  const files = fs.readdirSync('src/i18n/locales/en').filter((file) => file !== 'index.js');
  const areas = await Promise.all(files.map((file) => import(`../../src/i18n/locales/en/${file}`)));
  const keys = areas.flatMap((area) => Object.keys(area.default));
  assert.deepEqual(
    keys.filter((key, i) => keys.indexOf(key) !== i),
    [],
  );
});

test('every text and problem that the code names has wording', () => {
  const texts = namedIn(['src'], /\bt\(\s*'(\w+)'/g);
  const problems = namedIn(['src', 'rules', 'server'], /new Problem\(\s*'(\w+)'/g).map(
    (code) => `problem_${code}`,
  );
  assert.ok(texts.length > 100 && problems.length > 10);
  assert.deepEqual(
    [...texts, ...problems].filter((key) => !(key in en)),
    [],
  );
});
