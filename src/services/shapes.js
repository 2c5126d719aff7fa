import { heirOf } from '../../rules/edits/heirs.js';
import { measure } from '../../rules/geometry/measure.js';
import { checkShape } from '../../rules/geometry/validity.js';
import { canSitUnder, levelOf } from '../../rules/hierarchy.js';
import Problem from '../../rules/problem.js';
import { CURRENT } from '../models/assets.js';
import { LIST, selectRows } from '../models/rows.js';
import { writeShapeDraft } from '../models/shapeDrafts.js';
import { placeAsset } from './assets.js';
import { saveMended } from './import/report.js';

const currentWhere = (tx, column, ids) =>
  selectRows(tx, 'assets', `SELECT * FROM assets WHERE ${CURRENT} AND ${column} IN ${LIST}`, [
    JSON.stringify(ids),
  ]);

const readCurrent = async (tx, ids) => {
  const assets = await currentWhere(tx, 'id', ids);
  if (assets.length < ids.length) throw new Problem('shape_gone');
  return ids.map((id) => assets.find((asset) => asset.id === id));
};

// Only the outline of a farm, a grower or a region has no feature type.
const shapeColumns = (geometry, featureType, stored) => {
  checkShape(geometry, featureType ?? (stored && 'boundary'));
  const level = featureType ? levelOf(featureType) : stored.level;
  return { geometry, featureType, level, ...measure(geometry) };
};

const checkHolds = (level, children) => {
  const misfit = children.find((child) => !canSitUnder(child.level, level));
  if (misfit) throw new Problem('type_cannot_hold', { name: misfit.name });
};

/** Keeps the shapes of assets that are about to get new ones. */
export const keepEarlier = (tx, { now, memberId }, assets) =>
  tx.save(
    'earlierShapes',
    assets.map(({ id, geometry, areaHa, lengthM }) => ({
      assetId: id,
      geometry,
      areaHa,
      lengthM,
      replacedAt: new Date(now()).toISOString(),
      replacedBy: memberId,
    })),
  );

/**
 * Makes an asset from a shape, or changes the one with this `id` and keeps the shape that it had.
 * The unfinished shape `draftId` goes in the same transaction. `imported` names the skipped shape
 * of an import that it was made from.
 */
export const saveShape = (
  workspace,
  { id, name, featureType, parentId = null, geometry, draftId, imported },
) =>
  workspace.write(async (tx) => {
    const [stored] = id ? await readCurrent(tx, [id]) : [];
    const columns = shapeColumns(geometry, featureType, stored);
    if (stored && stored.level !== columns.level)
      checkHolds(columns.level, await currentWhere(tx, 'parentId', [id]));
    if (stored?.geometry && JSON.stringify(stored.geometry) !== JSON.stringify(geometry))
      await keepEarlier(tx, workspace, [stored]);
    if (draftId) await writeShapeDraft(tx, draftId, null);
    const [asset] = await saveMended(tx, { imported }, async (fromFile) => [
      await placeAsset(tx, { id, name, parentId, ...columns, ...fromFile }),
    ]);
    return asset;
  });

// Records and work orders stay where they are, and count for every successor.
const handOver = async (tx, ids, heirs) => {
  const children = await currentWhere(tx, 'parentId', ids);
  checkHolds(heirs[0].level, children);
  await tx.save(
    'assets',
    children.map(({ id, geometry }) => ({ id, parentId: heirOf(heirs, geometry).id })),
  );
  const sensors = await tx.all(`SELECT id FROM sensors WHERE deleted = 0 AND assetId IN ${LIST}`, [
    JSON.stringify(ids),
  ]);
  await tx.save(
    'sensors',
    sensors.map(({ id }) => ({ id, assetId: heirs[0].id })),
  );
  const successorIds = heirs.map(({ id }) => id);
  await tx.save(
    'assets',
    ids.map((id) => ({ id, successorIds })),
  );
};

/**
 * Makes an asset from each `{ name, geometry }`, all or none. The assets in `replaces`, which were
 * split or merged, name them as successors. What lay under those moves to the successor that holds
 * most of it, and their sensors to the first.
 */
export const saveShapes = (
  workspace,
  { shapes, featureType, parentId = null, replaces = [], draftId, imported },
) =>
  workspace.write(async (tx) => {
    const [old] = await readCurrent(tx, replaces);
    if (replaces.includes(parentId)) throw new Problem('parent_too_low');
    const heirs = await saveMended(tx, { imported, replace: Boolean(old) }, async (fromFile) => {
      const shared = {
        parentId,
        stationId: old?.stationId,
        properties: old?.properties,
        ...fromFile,
      };
      const [first, ...others] = shapes.map(({ name, geometry }) => ({
        ...shared,
        name,
        ...shapeColumns(geometry, featureType, old),
      }));
      // They share a level and a parent, so one check of their place does for all.
      return [await placeAsset(tx, first), ...(await tx.save('assets', others))];
    });
    if (old) await handOver(tx, replaces, heirs);
    if (draftId) await writeShapeDraft(tx, draftId, null);
    return heirs;
  });

/** Keeps an unfinished shape on this device, or with a null `draft` drops it. */
export const keepShapeDraft = ({ db }, { id, draft }) =>
  db.transaction((tx) => writeShapeDraft(tx, id, draft));
