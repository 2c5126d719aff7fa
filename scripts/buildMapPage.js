// Builds map-page/dist: `web/map/` for the browser's frame, and `html.js`, one string, for the WebView.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { feature } from 'topojson-client';
import { build } from 'vite';
import { xOf, yOf } from '../rules/mercator.js';
import { ROOT } from './run.js';

const DIST = path.join(ROOT, 'map-page/dist');
// The world is stored on a grid of this many steps a side, about 600 m each at the equator.
const SIZE = 2 ** 16;
const LEAST_STEP = 12;

const write = (name, text) => {
  fs.mkdirSync(path.dirname(path.join(DIST, name)), { recursive: true });
  fs.writeFileSync(path.join(DIST, name), text);
};

/** A ring as its first grid point and the steps after it, unbroken where it crosses 180°. */
const stepsOf = (ring) => {
  const steps = [];
  let [x, y] = [0, 0];
  ring.forEach(([lon, lat], i) => {
    let across = Math.round(xOf(lon) * SIZE) - x;
    if (i) across -= Math.round(across / SIZE) * SIZE;
    const down = Math.round(yOf(lat) * SIZE) - y;
    if (i && i < ring.length - 1 && Math.hypot(across, down) < LEAST_STEP) return;
    steps.push(across, down);
    [x, y] = [x + across, y + down];
  });
  return steps;
};

/** Natural Earth's countries (public domain) as `[name, steps]`; only a mainland has the name. */
const worldMap = () => {
  const atlas = fileURLToPath(import.meta.resolve('world-atlas/countries-50m.json'));
  const topology = JSON.parse(fs.readFileSync(atlas, 'utf8'));
  const lands = feature(topology, topology.objects.countries)
    .features.filter(({ properties }) => properties.name !== 'Antarctica')
    .flatMap(({ properties, geometry: { type, coordinates } }) =>
      (type === 'Polygon' ? [coordinates] : coordinates)
        .map(([outer]) => outer)
        .sort((a, b) => b.length - a.length)
        .flatMap((ring, i) => {
          const steps = stepsOf(ring);
          const land = [i ? '' : properties.name, steps];
          const crosses = ring.some(([lon], at) => at && Math.abs(lon - ring[at - 1][0]) > 180);
          const shift = steps[0] > SIZE / 2 ? -SIZE : SIZE;
          return crosses ? [land, [land[0], [steps[0] + shift, ...steps.slice(1)]]] : [land];
        }),
    )
    // Longest first, so that an enclave is drawn after the country around it.
    .sort((a, b) => b[1].length - a[1].length);
  return JSON.stringify({ size: SIZE, lands });
};

const page = (head, script) =>
  `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Map</title><meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">${head}</head><body><div id="map"></div>${script}</body></html>`;

const hashOf = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

const buildMapPage = async () => {
  write('world.json', worldMap());
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'warn',
    resolve: { alias: [{ find: /^leaflet$/, replacement: 'leaflet/dist/leaflet-src.esm.js' }] },
    build: {
      write: false,
      target: ['chrome80', 'safari15'],
      lib: {
        entry: path.join(ROOT, 'map-page/main.js'),
        formats: ['iife'],
        name: 'mapPage',
        cssFileName: 'page',
      },
    },
  });
  const script = output
    .find(({ type }) => type === 'chunk')
    .code.replaceAll('</script', '<\\/script');
  const style = String(output.find(({ fileName }) => fileName.endsWith('.css')).source);

  write('web/map/page.js', script);
  write('web/map/page.css', style);
  write(
    'web/map/index.html',
    page('<link rel="stylesheet" href="page.css">', '<script src="page.js"></script>'),
  );
  const policy = `default-src 'none'; img-src data:; style-src ${hashOf(style)}; script-src ${hashOf(script)}`;
  const html = page(
    `<meta http-equiv="Content-Security-Policy" content="${policy}"><style>${style}</style>`,
    `<script>${script}</script>`,
  );
  write('html.js', `export default ${JSON.stringify(html)};\n`);
};

export default buildMapPage;
