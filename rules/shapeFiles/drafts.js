import { levelOf } from '../hierarchy.js';
import { foldText } from '../text.js';
import { guessColumns, nameOf, valueOf } from './columns.js';
import { KINDS } from './shapes.js';

const TYPE_HINTS = {
  polygon: [
    [/field|boundar/, 'boundary'],
    [/trial/, 'trial'],
    [/zone/, 'zone'],
  ],
  line: [[/road|track|fence|guidance/, 'other']],
  point: [
    [/(^|[^a-z])(wells?|bores?)([^a-z]|$)/, 'well'],
    [/(^|[^a-z])(bins?|silos?)([^a-z]|$)/, 'bin'],
  ],
};

const USUAL_TYPES = { polygon: 'boundary', line: 'tileLine', point: 'other' };
const POLYGON_UNDER = { field: 'zone', zone: 'other' };

/**
 * The choices that an import starts with: the `keys` of the name, grower and farm columns, the
 * `types` for each kind of shape (null leaves a kind out), the parent, the ids of `unticked` shapes,
 * whether small things go `intoFields` that they lie in, and what to do `onMatch`.
 */
export const startingChoices = (file, parent = null) => {
  const typeOf = (kind) =>
    TYPE_HINTS[kind].find(([hint]) => hint.test(foldText(file.name)))?.[1] ?? USUAL_TYPES[kind];
  const types = Object.fromEntries(KINDS.map((kind) => [kind, typeOf(kind)]));
  const keys = guessColumns(file.columns);
  const inField = parent?.level in POLYGON_UNDER;
  if (inField && (types.polygon === 'boundary' || parent.level === 'zone'))
    types.polygon = POLYGON_UNDER[parent.level];
  return {
    keys: inField ? { ...keys, grower: null, farm: null } : keys,
    types,
    parentId: parent?.id,
    unticked: [],
    intoFields: !inField,
    onMatch: 'skip',
  };
};

const otherProperties = ({ properties }, { name, grower, farm }) => {
  let others = null;
  for (const key of Object.keys(properties)) {
    if (key === name || key === grower || key === farm) continue;
    others ??= {};
    others[key] = properties[key];
  }
  return others;
};

/** What each ticked shape would become: the shape, with its name, type, level, grower and farm. */
export const draftsOf = (shapes, fileName, { keys, types, unticked }) => {
  const leftOut = new Set(unticked);
  return shapes
    .filter(({ id, kind }) => !leftOut.has(id) && types[kind] !== null)
    .map((shape) => ({
      id: shape.id,
      kind: shape.kind,
      geometry: shape.geometry,
      size: shape.size,
      tidied: shape.tidied,
      fault: shape.fault,
      name: nameOf(shape, keys.name, fileName),
      isNamed: Boolean(valueOf(shape, keys.name)),
      featureType: types[shape.kind],
      level: levelOf(types[shape.kind]),
      grower: valueOf(shape, keys.grower),
      farm: valueOf(shape, keys.farm),
      properties: otherProperties(shape, keys),
    }));
};
