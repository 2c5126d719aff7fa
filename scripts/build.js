// Builds the map page and the web app when their sources are newer than the last build.
import fs from 'node:fs';
import path from 'node:path';
import { build } from 'vite';
import buildMapPage from './buildMapPage.js';
import { ROOT } from './run.js';

const changedAt = (name) => {
  const file = path.join(ROOT, name);
  const stat = fs.statSync(file, { throwIfNoEntry: false });
  if (!stat?.isDirectory()) return stat?.mtimeMs ?? 0;
  const inside = fs.readdirSync(file).filter((entry) => entry !== 'dist');
  return Math.max(0, ...inside.map((entry) => changedAt(path.join(name, entry))));
};

const isStale = (output, sources) => Math.max(...sources.map(changedAt)) > changedAt(output);

const MAP_SOURCES = ['map-page', 'rules', 'src/themes', 'scripts', 'package-lock.json'];
if (isStale('map-page/dist/html.js', MAP_SOURCES)) await buildMapPage();

if (
  isStale('web/dist/index.html', [
    'App.js',
    'map-page/dist/html.js',
    'src',
    'rules',
    'web',
    'package-lock.json',
  ])
) {
  await build({ configFile: path.join(ROOT, 'web/vite.config.js') });
}
