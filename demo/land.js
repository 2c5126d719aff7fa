import { metresPerDegree } from '../rules/geometry/plane.js';
import { createAsset } from '../src/services/assets.js';
import { saveShape, saveShapes } from '../src/services/shapes.js';

// Irrigated tropical upland, where corn and soybeans can be planted in any month.
const ORIGIN = [-47.6, -16.6];
const PER_DEGREE = metresPerDegree(ORIGIN[1]);
const PLOT_M = 640;
const [ACROSS, DOWN] = [4, 3];
const FARMS_PER_GROWER = 8;
const FARM_NAMES = 'Home River Ridge Lake Mill Orchard Station Valley'.split(' ');
const FIELD_NAMES =
  'Barn,Long Acre,Pivot,Windmill,Creek,Flat,Top,Pond,Gate,Circle,Hollow,Far End'.split(',');

/** The position so many metres east and north of the first farm's corner. */
const at = (east, north) =>
  [east, north].map((metres, axis) =>
    Number((ORIGIN[axis] + metres / PER_DEGREE[axis]).toFixed(7)),
  );

const polygonOf = (ring) => ({ type: 'Polygon', coordinates: [[...ring, ring[0]]] });

const circle = ([east, north]) =>
  Array.from({ length: 48 }, (_, i) => {
    const angle = (i / 48) * 2 * Math.PI;
    return at(east + 300 * Math.cos(angle), north + 300 * Math.sin(angle));
  });

// Straight fences on three sides, and a stream along the fourth.
const paddock = ([east, north], between) => {
  const side = () => between(255, 308);
  const [west, depth, phase] = [-side(), between(170, 280), between(0, 6, 1)];
  const width = side() - west;
  const stream = Array.from({ length: 17 }, (_, i) => [
    west + (width * i) / 16,
    -depth + 22 * Math.sin(phase + i / 2),
  ]);
  const corners = [...stream, [west + width, side()], [west, side()]];
  return corners.map(([x, y]) => at(east + x, north + y));
};

const numbered = (names, i) =>
  [names[i % names.length], Math.floor(i / names.length) + 1]
    .filter((part) => part !== 1)
    .join(' ');

const addFeatures = async (device, [barn]) => {
  const add = (name, featureType, geometry) =>
    saveShape(device, { name, featureType, geometry, parentId: barn.id });
  const box = (west, south, east, north) =>
    polygonOf([at(west, south), at(east, south), at(east, north), at(west, north)]);
  await add('Wet corner', 'zone', box(-230, -130, -70, -10));
  await add('Variety trial', 'trial', box(60, 60, 220, 220));
  const drain = [at(-150, -70), at(20, -100), at(220, -60)];
  await add('Main drain', 'tileLine', { type: 'LineString', coordinates: drain });
  await add('Well 1', 'well', { type: 'Point', coordinates: at(-200, 200) });
  await add('Bin 1', 'bin', { type: 'Point', coordinates: at(-110, 200) });
};

/** Maps farms of twelve fields under growers and a region. Gives the `farms` and `fields`. */
const mapLand = async ({ devices: { manager }, between }, count) => {
  const add = (level, name, parent) => createAsset(manager, { level, name, parentId: parent?.id });
  const region = await add('region', 'Demo Plateau');
  const farmCount = Math.ceil(count / FIELD_NAMES.length);
  const farmsAcross = Math.floor(Math.sqrt(farmCount));
  const [growers, farms, fields] = [[], [], []];
  for (let f = 0; f < farmCount; f += 1) {
    if (f % FARMS_PER_GROWER === 0) {
      growers.push(await add('grower', `Grower ${growers.length + 1}`, region));
    }
    const farm = await add('farm', `${numbered(FARM_NAMES, f)} Farm`, growers.at(-1));
    const shapes = FIELD_NAMES.slice(0, count - fields.length).map((name, i) => {
      const centre = [
        ((f % farmsAcross) * (ACROSS + 0.2) + (i % ACROSS)) * PLOT_M,
        -(Math.floor(f / farmsAcross) * (DOWN + 0.2) + Math.floor(i / ACROSS)) * PLOT_M,
      ];
      const ring = ['Pivot', 'Circle'].includes(name) ? circle(centre) : paddock(centre, between);
      return { name: f ? `${name} ${f + 1}` : name, geometry: polygonOf(ring) };
    });
    farms.push(farm);
    fields.push(
      ...(await saveShapes(manager, { shapes, featureType: 'boundary', parentId: farm.id })),
    );
  }
  await addFeatures(manager, fields);
  await manager.sync();
  return { farms, fields };
};

export default mapLand;
