import { matchDrafts } from '../../../rules/shapeFiles/matches.js';
import { listShapedAssets } from '../../models/imports.js';
import { findRows } from '../../models/rows.js';
import { keepEarlier } from '../shapes.js';
import { openFields, openParents } from './parents.js';

const BATCH = 500;

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

// An update keeps the asset's type and records, and its place unless the file names another.
const changesTo = (stored, draft, parents) => {
  const namesPlace = (draft.grower || draft.farm) && stored.level === 'field';
  const wanted = {
    name: draft.isNamed ? draft.name : stored.name,
    parentId: namesPlace ? parents.parentOf(draft).id : stored.parentId,
    properties: draft.properties
      ? { ...stored.properties, ...draft.properties }
      : stored.properties,
    geometry: draft.geometry,
  };
  const changed = Object.entries(wanted).filter(([key, value]) => !isSame(value, stored[key]));
  if (!changed.length) return null;
  const changes = Object.fromEntries(changed);
  return { id: stored.id, ...changes, ...(changes.geometry && draft.size) };
};

/**
 * Stores drafts within a transaction, a batch at a time. Gives the drafts `created`, the growers and
 * farms `made`, and for each asset that was updated, what `replaced` holds to put it back.
 */
const storeDrafts = async (tx, workspace, { drafts, choices, importId, step }) => {
  const { parentId, onMatch, intoFields } = choices;
  const parents = await openParents(tx, parentId, importId);
  const matches = matchDrafts(drafts, onMatch === 'add' ? [] : await listShapedAssets(tx));
  const created = drafts.filter(({ id }) => !matches.has(id));
  const replaced = [];
  let done = 0;

  const inBatches = async (list, work) => {
    for (let at = 0; at < list.length; at += BATCH) {
      await step(done / drafts.length);
      const batch = list.slice(at, at + BATCH);
      await work(batch);
      done += batch.length;
    }
  };
  const save = async (patches) => {
    await parents.saveNew();
    return tx.save('assets', patches);
  };
  const create = (batch, fieldOf) =>
    save(
      batch.map((draft) => ({
        parentId: (fieldOf?.(draft) ?? parents.parentOf(draft))?.id ?? null,
        name: draft.name,
        level: draft.level,
        featureType: draft.featureType,
        geometry: draft.geometry,
        properties: draft.properties,
        importId,
        ...draft.size,
      })),
    );
  const update = async (batch) => {
    const rows = await findRows(
      tx,
      'assets',
      batch.map(({ id }) => matches.get(id).id),
    );
    const storedById = new Map(rows.map((row) => [row.id, row]));
    const patches = batch
      .map((draft) => changesTo(storedById.get(matches.get(draft.id).id), draft, parents))
      .filter(Boolean);
    const reshaped = patches.filter(({ geometry }) => geometry).map(({ id }) => storedById.get(id));
    const earlier = await keepEarlier(tx, workspace, reshaped);
    (await save(patches)).forEach(({ id, updatedAt }, i) =>
      replaced.push({
        updatedAt,
        earlierShapeId: earlier.find(({ assetId }) => assetId === id)?.id,
        was: Object.fromEntries(
          Object.keys(patches[i]).map((key) => [key, storedById.get(id)[key]]),
        ),
      }),
    );
  };

  // Fields go first, so that the file's wells and lines can be put inside them.
  const others = created.filter(({ level }) => level !== 'field');
  await inBatches(
    created.filter(({ level }) => level === 'field'),
    create,
  );
  if (onMatch === 'update')
    await inBatches(
      drafts.filter(({ id }) => matches.has(id) && !matches.get(id).replaced),
      update,
    );
  const fieldOf = await openFields(tx, intoFields ? others : []);
  await inBatches(others, (batch) => create(batch, fieldOf));
  await step(1);
  return { created, replaced, parents };
};

export default storeDrafts;
