import { measure } from '../../../rules/geometry/measure.js';
import { checkShape } from '../../../rules/geometry/validity.js';
import { checkPlacement } from '../../../rules/hierarchy.js';
import Problem from '../../../rules/problem.js';

const MEASURES = Object.keys(measure(null));

// Engines round trigonometry differently in the last digits.
const agree = (a, b) =>
  a === b || (a !== null && b !== null && Math.abs(a - b) <= 1e-7 * Math.abs(b));

const checkPlace = async ({ row, stored, store, changed }) => {
  const parentOf = ({ parentId }) => (parentId ? store.get('assets', parentId) : null);
  checkPlacement(row, await parentOf(row));
  if (!stored) return;
  // Levels rule out a loop among living assets, but one in the trash may be out of step.
  for (let above = await parentOf(row); above; above = await parentOf(above)) {
    if (above.id === row.id) throw new Problem('parent_too_low');
  }
  if (!changed('level')) return;
  for (const child of await store.where('assets', 'parentId', row.id)) checkPlacement(child, row);
};

/** An asset has a valid place and shape, and the measures that its shape gives. */
const assets = async (change) => {
  const { row, stored, changed } = change;
  if (changed('parentId', 'level') || (stored.deleted && !row.deleted)) await checkPlace(change);
  if (!changed('geometry', 'featureType', ...MEASURES)) return row;
  if (row.geometry) checkShape(row.geometry, row.featureType);
  const measures = measure(row.geometry);
  return MEASURES.every((name) => agree(row[name], measures[name])) ? row : { ...row, ...measures };
};

export default assets;
