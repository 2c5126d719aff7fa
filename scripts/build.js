// Builds the web app when its sources are newer than the last build.
import fs from 'node:fs';
import path from 'node:path';
import { build } from 'vite';
import { ROOT } from './run.js';

const changedAt = (name) => {
  const file = path.join(ROOT, name);
  const stat = fs.statSync(file, { throwIfNoEntry: false });
  if (!stat?.isDirectory()) return stat?.mtimeMs ?? 0;
  const inside = fs.readdirSync(file).filter((entry) => entry !== 'dist');
  return Math.max(0, ...inside.map((entry) => changedAt(path.join(name, entry))));
};

const isStale = (output, sources) => Math.max(...sources.map(changedAt)) > changedAt(output);

if (isStale('web/dist/index.html', ['App.js', 'src', 'rules', 'web', 'package-lock.json'])) {
  await build({ configFile: path.join(ROOT, 'web/vite.config.js') });
}
