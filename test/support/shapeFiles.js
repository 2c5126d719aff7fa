// Small shape files, written in code.
import { strToU8, zipSync } from 'fflate';

/** A closed, anticlockwise square in degrees, `size` thousandths wide and `x`, `y` thousandths from home. */
export const square = (x, y, size = 4) =>
  [
    [x, y],
    [x + size, y],
    [x + size, y + size],
    [x, y + size],
    [x, y],
  ].map(([east, north]) => [(-93600 + east) / 1000, (42000 + north) / 1000]);

export const bowTie = (x, y) => [0, 2, 1, 3, 0].map((i) => square(x, y)[i]);

export const feature = (properties, coordinates, type = 'Polygon') => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

export const geojson = (features, members) =>
  JSON.stringify({ type: 'FeatureCollection', ...members, features });

/** The spec's file: three good polygons and a broken one. */
export const THREE_AND_A_BROKEN = geojson([
  ...['North', 'Middle', 'South'].map((name, i) => feature({ name }, [square(i * 5, 0)])),
  feature({ name: 'Tangled' }, [bowTie(15, 0)]),
]);

export const kmlPolygon = (ring) =>
  `<Polygon><outerBoundaryIs><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;

export const placemark = (name, inside) => `<Placemark><name>${name}</name>${inside}</Placemark>`;

export const kml = (...inside) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${inside.join('')}</Document></kml>`;

export const zip = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
  );

/** The .shp and .dbf of one polygon, whose NAME is written in Windows-1252 and says so in its header. */
export const shapefile = (name, rings) => {
  const points = rings.flat();
  const start = 152 + rings.length * 4;
  const shp = Buffer.alloc(start + points.length * 16);
  [
    [0, 9994],
    [24, shp.length / 2],
    [100, 1],
    [104, (shp.length - 108) / 2],
  ].forEach(([at, value]) => shp.writeInt32BE(value, at));
  [
    [32, 5],
    [108, 5],
    [144, rings.length],
    [148, points.length],
  ].forEach(([at, value]) => shp.writeInt32LE(value, at));
  rings.forEach((_, i) => shp.writeInt32LE(rings.slice(0, i).flat().length, 152 + i * 4));
  points.flat().forEach((value, i) => shp.writeDoubleLE(value, start + i * 8));
  const dbf = Buffer.alloc(86);
  dbf.set([3, 0, 0, 0, 1, 0, 0, 0, 65, 0, 21]);
  dbf[29] = 0x57;
  dbf.write('NAME\0\0\0\0\0\0\0C\0\0\0\0\x14', 32);
  dbf.write(`\r ${name.padEnd(20)}`, 64, 'latin1');
  return { 'field.shp': shp, 'field.dbf': dbf };
};

/** A clockwise square in metres that covers 4 ha on UTM zone 15's central meridian. */
export const UTM_SQUARE = [
  [500000, 4650000],
  [500000, 4650200],
  [500200, 4650200],
  [500200, 4650000],
  [500000, 4650000],
];

export const UTM_15_PRJ =
  'PROJCS["WGS_1984_UTM_Zone_15N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-93.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
