import { foldText } from '../text.js';

const LONGEST_NAME = 200;
const SAMPLED = 300;

const BREAKS = /[\r\n\t]+/g;
const NAME_WORDS = /name|nom\b|nombre|nome|naam|nimi|navn|namn|nazwa|label|title|bezeich/;
const FIELD_WORDS = /field|fld|paddock|parcel|block|plot|schlag|lote|potrero|talhao|perceel|ilot/;
const NUMBER_WORDS = /id\d?$|nr$|no$|num|code|zone/;
const ROW_NUMBERS = /^(fid|gid|objectid.*|ogc fid|uuid|guid|globalid)$/;
const MEASURES = /area|acre|hectare|\bha\b|leng|perim|date|time|^(x|y|lat|lon).{0,6}$|descri/;
const OTHER_THINGS = /crop|farm|grower|client|owner|county|state|file|user|product/;
const GROWER = /^(grower|client|customer|producer|productor|cliente|farmer)( ?na?me?)?$/;
const FARM = /^(farm|ranch|finca|fazenda|establecimiento|estancia|betrieb)( ?na?me?)?$/;

const wordsOf = (key) =>
  foldText(key)
    .replace(/[^a-z\d]+/g, ' ')
    .trim();

/** The text of a shape's property, or of a folder for a key of `folderKey`; blank if it has none. */
export const valueOf = ({ properties, folders }, key) => {
  if (!key) return '';
  const value =
    key[0] === '\0'
      ? folders?.[key.slice(1)]
      : Object.hasOwn(properties, key) && `${properties[key]}`;
  return value ? value.replace(BREAKS, ' ').slice(0, LONGEST_NAME).trim() : '';
};

// No file's property starts with a NUL, so folders cannot clash with them.
const folderKey = (depth) => `\0${depth}`;

const nameScore = ({ key, folder, share, variety, fractional }) => {
  if (folder) return 0;
  const words = wordsOf(key);
  const isName = NAME_WORDS.test(words);
  const isField = FIELD_WORDS.test(words);
  if (fractional || (MEASURES.test(words) && !isName)) return 0;
  let hint = 1 + 3 * isName + 3 * isField + Number(NUMBER_WORDS.test(words));
  if (words === 'name' || words === 'field') hint = 6;
  if (ROW_NUMBERS.test(words)) hint = 0.5;
  if (OTHER_THINGS.test(words) && !isField) hint = 1;
  return hint * share * (0.15 + variety);
};

/**
 * The properties and folder levels of a file: `{ key, folder, samples, ... }`, where `folder` counts
 * from 1 for the outermost.
 */
export const columnsOf = (features) => {
  const holders = new Map();
  const hold = (key, feature) => {
    if (!holders.has(key)) holders.set(key, { count: 0, values: [] });
    const held = holders.get(key);
    held.count += 1;
    if (held.count <= SAMPLED) held.values.push(valueOf(feature, key));
  };
  for (const feature of features) {
    for (const key of Object.keys(feature.properties)) hold(key, feature);
    feature.folders?.forEach((name, depth) => name && hold(folderKey(depth), feature));
  }
  return [...holders].map(([key, { count, values }]) => {
    const distinct = [...new Set(values)];
    return {
      key,
      folder: key.startsWith('\0') ? Number(key.slice(1)) + 1 : null,
      samples: distinct.slice(0, 3),
      share: count / features.length,
      variety: distinct.length / values.length,
      fractional:
        distinct.filter((value) => /^-?\d+[.,]\d+$/.test(value)).length > distinct.length / 2,
    };
  });
};

/** The likeliest keys for `{ name, grower, farm }`, each null if no column fits. */
export const guessColumns = (columns) => {
  const keyLike = (pattern) => columns.find(({ key }) => pattern.test(wordsOf(key)))?.key ?? null;
  const [best] = columns
    .map((column) => ({ key: column.key, score: nameScore(column) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  return { name: best?.key ?? null, grower: keyLike(GROWER), farm: keyLike(FARM) };
};

const stemOf = (fileName) => fileName.replace(/\.\w+$/, '').slice(0, 100);

/**
 * A shape's name: its value for `key`, or else the file's name and the feature's number. The points
 * of one feature are numbered.
 */
export const nameOf = (shape, key, fileName) => {
  const name = valueOf(shape, key) || `${stemOf(fileName)} ${shape.index + 1}`.trim();
  return shape.point ? `${name.slice(0, LONGEST_NAME - 10)} (${shape.point})` : name;
};
