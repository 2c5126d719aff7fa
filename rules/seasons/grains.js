import { nameKey } from './names.js';

/** The standard pounds in a bushel and the usual reference moisture, with the names that each grain goes by. */
export const GRAINS = {
  Corn: { pounds: 56, moisture: 15.5, names: ['maize', 'maíz', 'field corn', 'grain maize'] },
  Soybean: { pounds: 60, moisture: 13, names: ['soybeans', 'soy', 'soya', 'soja', 'soya beans'] },
  Wheat: { pounds: 60, moisture: 13.5, names: ['winter wheat', 'spring wheat', 'trigo'] },
  Sorghum: { pounds: 56, moisture: 14, names: ['grain sorghum', 'milo', 'sorgo'] },
  Barley: { pounds: 48, moisture: 14.5, names: ['winter barley', 'spring barley', 'cebada'] },
  Oats: { pounds: 32, moisture: 14, names: ['oat', 'avena'] },
};

const GRAIN_BY_KEY = new Map(
  Object.entries(GRAINS).flatMap(([grain, { names }]) =>
    [grain, ...names].map((name) => [nameKey(name), grain]),
  ),
);

/** The key under which names of one crop meet, such as Corn and maíz; null for no name. */
export const cropKey = (crop) => {
  if (!crop) return null;
  const key = nameKey(crop);
  return GRAIN_BY_KEY.get(key) ?? key;
};

/** The constants of the grain with this crop key, or null for any other crop. */
export const grainOf = (key) => (Object.hasOwn(GRAINS, key) ? GRAINS[key] : null);
