import { LEVELS } from './tables/assets.js';
import { foldText, textMatcher } from './text.js';

const padded = (digits) => digits.padStart(10, '0');

/** Assets in the order that people count in, "Field 2" before "Field 10", ignoring accents. */
export const sortByName = (assets) =>
  // With no JIT, sorting plain text is several times quicker than calling a comparison.
  assets
    .map(({ name }, i) => `${foldText(name).replace(/\d+/g, padded)}\0${padded(String(i))}`)
    .sort()
    .map((key) => assets[Number(key.slice(-10))]);

const rank = ({ level }) => LEVELS.indexOf(level);

/**
 * Assets as a list of roots, each with its `children`. `fieldCount` and `fieldHa` total the fields
 * at or below a node; zones and features lie on that same ground, so they add nothing.
 */
export const buildTree = (assets) => {
  const nodes = assets.map((asset) => {
    const isField = asset.level === 'field';
    const fieldHa = isField ? (asset.areaHa ?? 0) : 0;
    return { ...asset, children: [], fieldCount: Number(isField), fieldHa };
  });
  const byId = new Map(nodes.map((node) => [node.id, node]));
  const roots = [];
  const byLevel = LEVELS.map((level) => nodes.filter((node) => node.level === level));
  // Demanding a higher parent keeps a loop, which offline moves could make, from hiding anything.
  const parentOf = (node) => {
    const parent = byId.get(node.parentId);
    return parent && rank(parent) < rank(node) ? parent : null;
  };
  for (const node of byLevel.flat()) (parentOf(node)?.children ?? roots).push(node);
  for (const node of byLevel.reverse().flat()) {
    const parent = parentOf(node);
    if (!parent) continue;
    parent.fieldCount += node.fieldCount;
    parent.fieldHa += node.fieldHa;
  }
  return roots;
};

/**
 * The rows on show: `{ id, node, depth, open }`. A search shows each match with the assets above
 * it. `isOpen(node, depth)` says whether a node shows all its children.
 */
export const treeRows = (roots, isOpen, query = '') => {
  const matches = query.trim() ? textMatcher(query) : null;
  const rows = [];
  const visit = (node, depth, wanted) => {
    const at = rows.length;
    const row = { id: node.id, node, depth, open: false };
    rows.push(row);
    const shown = wanted || matches(node.name);
    const open = shown && isOpen(node, depth);
    if (open || matches) node.children.forEach((child) => visit(child, depth + 1, open));
    row.open = rows.length > at + 1;
    if (!shown && !row.open) rows.pop();
  };
  roots.forEach((root) => visit(root, 0, !matches));
  return rows;
};

/** For each level in use, `{ level, count, areaHa }`. Levels above a field total their fields. */
export const levelTotals = (roots) => {
  const totals = LEVELS.map((level) => ({ level, count: 0, areaHa: 0 }));
  const visit = (node) => {
    const total = totals[rank(node)];
    total.count += 1;
    total.areaHa += node.fieldHa || (node.areaHa ?? 0);
    node.children.forEach(visit);
  };
  roots.forEach(visit);
  return totals.filter(({ count }) => count);
};
