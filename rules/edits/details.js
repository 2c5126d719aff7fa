import { z } from 'zod';
import { KINDS_OF_TYPE } from '../geometry/validity.js';
import { canSitUnder, levelOf } from '../hierarchy.js';
import { FEATURE_TYPES } from '../tables/assets.js';

// A plot's number is added to its name.
const name = z.string().trim().min(1, 'invalid_required').max(190, 'invalid_too_long');

/** What is asked before a save: a name for each shape, the type and the parent. Messages are text keys. */
export const detailsInput = z
  .object({
    names: z.array(name),
    featureType: z.enum(FEATURE_TYPES).nullable(),
    parentId: z.string().nullable(),
  })
  .refine(({ featureType, parentId }) => parentId || featureType !== 'boundary', {
    path: ['parentId'],
    message: 'editor_parent_needed',
  });

/** The feature types that take a kind of geometry. */
export const typesOfKind = (kind) =>
  FEATURE_TYPES.filter((type) => KINDS_OF_TYPE[type].includes(kind));

/** The likeliest type for a new shape of a kind under a `{ level }` parent, if there is one. */
export const likelyType = (kind, parent) => {
  if (kind !== 'polygon') return kind === 'line' ? 'tileLine' : 'well';
  return { field: 'zone', zone: 'trial' }[parent?.level] ?? 'boundary';
};

/** The id of the first of these `{ id, level }` assets that can hold a shape of the type, or null. */
export const likelyParentId = (featureType, parents) =>
  parents.find((parent) => parent && canSitUnder(levelOf(featureType), parent.level))?.id ?? null;

/** Whether an asset holds fields, as a farm does. Its outline has no feature type. */
export const holdsFields = (asset) => ['region', 'grower', 'farm'].includes(asset?.level);
