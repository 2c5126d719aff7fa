import { findOverlaps } from '../../rules/edits/combine.js';
import { likelyType } from '../../rules/edits/details.js';
import { advance, startHistory } from '../../rules/edits/history.js';
import { emptyOutline, outlineOf } from '../../rules/edits/outline.js';
import { stepOf } from '../../rules/edits/steps.js';
import { boxOf, distanceM, kindOf, measure } from '../../rules/geometry/measure.js';
import { pathsOf } from '../../rules/geometry/parts.js';
import { growBox } from '../../rules/geometry/plane.js';
import { findFault, KINDS_OF_TYPE } from '../../rules/geometry/validity.js';
import { newId } from '../../rules/ids.js';
import { assetsInBox, fieldAt, listAssets } from '../models/assets.js';
import { findRow } from '../models/rows.js';
import { readShapeDraft } from '../models/shapeDrafts.js';

// A polygon with this share of its area in one field is taken to belong to that field.
const MOSTLY = 0.9;
const SAME_FARM_M = 2000;
/** Clipping an outline of more points would hold up the next tap, so it waits for Save. */
export const MOST_LIVE_POINTS = 300;

const currentAsset = async (db, id) => {
  const asset = id && (await findRow(db, 'assets', id));
  return asset && !asset.deleted && !asset.successorIds ? asset : null;
};

const detailsOf = ({ name = '', level, featureType, parentId = null }) => ({
  names: [name],
  featureType: featureType ?? { field: 'boundary', zone: 'zone' }[level],
  parentId,
});

/**
 * What the editor opens with, from its route's parameters: `{ id, asset, saved, history, details,
 * walk }`. An unfinished shape is taken up again, and `saved` is the outline that is stored now.
 */
export const openShape = async (db, { assetId, draftId, earlierShapeId, kind, ...given }) => {
  const id = draftId ?? assetId ?? newId();
  const [draft, asset] = [await readShapeDraft(db, id), await currentAsset(db, id)];
  const saved = asset?.geometry
    ? outlineOf(asset.geometry)
    : emptyOutline(kind ?? KINDS_OF_TYPE[asset?.featureType]?.[0] ?? 'polygon');
  const { geometry } = earlierShapeId ? await findRow(db, 'earlierShapes', earlierShapeId) : given;
  const steps = [
    asset && stepOf(saved),
    draft?.step,
    kindOf(geometry) && stepOf(outlineOf(geometry)),
  ];
  const [first = stepOf(saved), ...later] = steps.filter(Boolean);
  return {
    id,
    asset,
    saved,
    history: later.reduce(advance, startHistory(first)),
    details: draft?.details ?? { draw: detailsOf(asset ?? given) },
    walk: draft?.walk ? { ...draft.walk, paused: true } : null,
  };
};

const farmNear = async (db, box) => {
  const away = ({ west, south }) => distanceM([west, south], box);
  const [nearest] = (await assetsInBox(db, growBox(box, SAME_FARM_M)))
    .filter(({ level }) => level === 'field')
    .sort((a, b) => away(a) - away(b));
  if (nearest) return currentAsset(db, nearest.parentId);
  const farms = await listAssets(db, { levels: ['farm'] });
  return farms.length === 1 ? farms[0] : null;
};

const fieldHolding = (db, geometry, overlaps) => {
  if (kindOf(geometry) === 'polygon')
    return overlaps.find(({ areaHa }) => areaHa > MOSTLY * measure(geometry).areaHa)?.asset;
  const [points] = pathsOf(geometry);
  return fieldAt(db, points[Math.floor(points.length / 2)].slice(0, 2));
};

const fieldOverlaps = async (db, geometry, isWanted) => {
  const near = kindOf(geometry) === 'polygon' ? await assetsInBox(db, boxOf(geometry)) : [];
  const fields = near.filter((asset) => asset.level === 'field' && isWanted(asset));
  return findOverlaps(geometry, fields);
};

/** The fields that a polygon being drawn overlaps, if it is valid and is, or looks like, a boundary. */
export const boundaryOverlaps = async (db, { id, geometry, featureType }) => {
  if ((featureType ?? 'boundary') !== 'boundary' || findFault(geometry)) return [];
  const overlaps = await fieldOverlaps(
    db,
    geometry,
    (field) => field.id !== id && pathsOf(field.geometry).flat().length <= MOST_LIVE_POINTS,
  );
  const type = featureType ?? likelyType('polygon', await fieldHolding(db, geometry, overlaps));
  return type === 'boundary' ? overlaps : [];
};

/**
 * What lies around a shape that is about to be saved: the fields that it `overlaps`, apart from
 * `ownIds`, and its likely `parents`: the one given, the field that it lies in, the nearest farm.
 */
export const surveyShape = async ({ db }, { geometry, ownIds, parentId }) => {
  const overlaps = await fieldOverlaps(db, geometry, ({ id }) => !ownIds.includes(id));
  const parents = [
    await currentAsset(db, parentId),
    await fieldHolding(db, geometry, overlaps),
    await farmNear(db, boxOf(geometry)),
  ];
  return { overlaps, parents: parents.filter(Boolean) };
};
