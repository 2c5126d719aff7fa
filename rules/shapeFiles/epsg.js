const ON_GRS80 = '+ellps=GRS80 +units=m';
const NAD27 = '+ellps=clrk66 +towgs84=-8,160,176';

// Systems that farms meet and that are newer than the library's list.
const NEWER = [
  [7844, `+proj=longlat ${ON_GRS80}`],
  [
    7899,
    `+proj=lcc +lat_0=-37 +lon_0=145 +lat_1=-36 +lat_2=-38 +x_0=2500000 +y_0=2500000 ${ON_GRS80}`,
  ],
  [
    8058,
    `+proj=lcc +lat_0=-33.25 +lon_0=147 +lat_1=-30.75 +lat_2=-35.75 +x_0=9300000 +y_0=4500000 ${ON_GRS80}`,
  ],
  [9377, `+proj=tmerc +lat_0=4 +lon_0=-73 +k=0.9992 +x_0=5000000 +y_0=2000000 ${ON_GRS80}`],
  [9473, `+proj=aea +lat_0=0 +lon_0=132 +lat_1=-18 +lat_2=-36 ${ON_GRS80}`],
  [4979, `+proj=longlat ${ON_GRS80}`],
  ...Array.from({ length: 14 }, (_, i) => [
    7846 + i,
    `+proj=utm +zone=${46 + i} +south ${ON_GRS80}`,
  ]),
];

const ALIASES = {
  900913: 3857,
  102100: 3857,
  102113: 3857,
  9793: 2154,
  9794: 2154,
  7415: 28992,
  7405: 27700,
};

/**
 * The PROJ definition of an EPSG code, if it is known. NAD27 gets the mean shift in place of its
 * grids. The list is large, and most `.prj` files never need it.
 */
export const definitionOf = async (code) => {
  const { default: listed } = await import('proj4js-definitions');
  const wanted = ALIASES[code] ?? Number(code);
  const found =
    NEWER.find(([newer]) => newer === wanted) ?? listed.find(([name]) => name === `EPSG:${wanted}`);
  return found?.[1].replace('+datum=NAD27', NAD27);
};

// A .prj names its datum but seldom gives the shift to WGS84, which for these is up to 300 m.
const OLD_DATUMS = [
  [/north.american.*1927/, 4267],
  [/european.*1950/, 4230],
  [/hauptdreiecksnetz/, 4314],
  [/amersfoort/, 4289],
  [/belge.1972|belgian.*1972/, 4313],
  [/osgb.1936|great.britain.1936/, 4277],
  [/tm65/, 4299],
  [/tm75|geodetic.datum.of.1965/, 4300],
  [/ch1903/, 4150],
  [/^(d_)?mgi$|militar.geographische/, 4312],
  [/s.jtsk|jednotne|unified.trigonometrical/, 4156],
  [/hungarian.*1972/, 4237],
  [/monte.mario/, 4265],
  [/^(d_)?ntf|nouvelle.triangulation/, 4275],
  [/pulkovo.1942.*58/, 4179],
  [/pulkovo.1942$/, 4284],
  [/^(d_)?kkj|kartastokoordinaatti/, 4123],
  [/rt.1990|rikets.koordinatsystem/, 4124],
  [/luxembourg.*1930/, 4181],
  [/ggrs.1987|greek.geodetic/, 4121],
  [/israel/, 4141],
  [/australian.*1966/, 4202],
  [/australian.*1984/, 4203],
  [/new.zealand.*1949/, 4272],
  [/south.american.*1969/, 4618],
  [/provisional.s.*1956/, 4248],
  [/corrego.alegre/, 4225],
  [/campo.inchauspe/, 4221],
  [/arc.1950/, 4209],
  [/arc.1960/, 4210],
  [/adindan/, 4201],
  [/^(d_)?cape$/, 4222],
  [/^(d_)?tokyo$/, 4301],
  [/indian.1975/, 4240],
];

/** The seven numbers that carry a datum of this name to WGS84, if it is one of the old national ones. */
export const shiftOfDatum = async (name) => {
  const code = OLD_DATUMS.find(([pattern]) => pattern.test(name.toLowerCase()))?.[1];
  return code && /\+towgs84=(\S+)/.exec(await definitionOf(code))?.[1];
};
