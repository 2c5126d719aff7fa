import { indexBoxes } from '../../../rules/geometry/boxes.js';
import { contains } from '../../../rules/geometry/hit.js';
import { pathsOf } from '../../../rules/geometry/parts.js';
import { boundsOf, canSitUnder, checkPlacement } from '../../../rules/hierarchy.js';
import { newId } from '../../../rules/ids.js';
import { parsed } from '../../../rules/jsonText.js';
import Problem from '../../../rules/problem.js';
import { totalsOf } from '../../../rules/shapeFiles/read.js';
import { foldText } from '../../../rules/text.js';
import { assetsInBox, listAssets, parentChain } from '../../models/assets.js';
import { findRow } from '../../models/rows.js';

const keyOf = (level, name) => `${level} ${foldText(name).replace(/\s+/g, ' ')}`;

const chainTo = async (tx, id) => {
  if (!id) return [];
  const parent = await findRow(tx, 'assets', id);
  if (!parent || parent.deleted) throw new Problem('parent_gone');
  return [...(await parentChain(tx, id)), parent];
};

/**
 * Finds each draft's parent: the farm or grower that it names, or else the chosen one. `parentOf`
 * also checks that it can hold the draft. A name that is new is added to `made`, and `saveNew()`
 * stores those that are not yet stored, as part of the import.
 */
export const openParents = async (tx, parentId, importId) => {
  const chain = await chainTo(tx, parentId);
  const byName = new Map();
  const made = [];
  const add = (asset) => {
    const key = keyOf(asset.level, asset.name);
    if (!byName.has(key)) byName.set(key, []);
    byName.get(key).push(asset);
    return asset;
  };
  (await listAssets(tx, { levels: ['grower', 'farm'] })).forEach(add);

  const findOrMake = (level, name, above) => {
    const aboveId = above?.id ?? null;
    const namesakes = byName.get(keyOf(level, name)) ?? [];
    const found =
      namesakes.find((asset) => asset.parentId === aboveId) ??
      (!above && namesakes.length === 1 && namesakes[0]);
    if (found) return found;
    made.push(add({ id: newId(), level, name, parentId: aboveId, importId }));
    return made.at(-1);
  };
  const chosenFor = (level) => chain.findLast((asset) => canSitUnder(level, asset.level));
  const resolve = (draft) => {
    const grower = draft.grower && findOrMake('grower', draft.grower, chosenFor('grower'));
    const farm = draft.farm && findOrMake('farm', draft.farm, grower || chosenFor('farm'));
    return farm || grower || chain.at(-1) || null;
  };
  const holders = new Map();
  const holderOf = (draft) => {
    const names = `${draft.grower}\n${draft.farm}`;
    if (!holders.has(names)) holders.set(names, resolve(draft));
    return holders.get(names);
  };
  let saved = 0;
  return {
    made,
    holderOf,
    parentOf: (draft) => {
      const parent = holderOf(draft);
      checkPlacement(draft, parent);
      return parent;
    },
    saveNew: () => {
      const unsaved = made.slice(saved);
      saved = made.length;
      return tx.save('assets', unsaved);
    },
  };
};

// A zone often shares its edges with its field, so its middle says more than a corner.
const spotOn = (draft) => {
  const [geometry, size] = [parsed(draft.geometry), draft.size];
  const middle = [(size.west + size.east) / 2, (size.south + size.north) / 2];
  const [path] = pathsOf(geometry);
  return contains(geometry, middle) ? middle : path[Math.floor(path.length / 2)];
};

/** Gives `fieldOf(draft)` for these drafts: the smallest field that it lies in, if any. */
export const openFields = async (tx, drafts) => {
  const around = drafts.length ? await assetsInBox(tx, totalsOf(drafts).bbox) : [];
  const fields = around.filter(({ level }) => level === 'field');
  if (!fields.length) return () => undefined;
  const index = indexBoxes(fields.map(boundsOf));
  return (draft) => {
    const spot = spotOn(draft);
    return index
      .search(...spot, ...spot)
      .map((i) => fields[i])
      .sort((a, b) => a.areaHa - b.areaHa)
      .find(({ geometry }) => contains(geometry, spot));
  };
};
