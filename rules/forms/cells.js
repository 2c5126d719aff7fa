import { holds } from './evaluate.js';
import { valueOf } from './judge.js';
import { LIMITS } from './schema.js';

const HIDDEN = { shown: false, value: null, flaw: null };
const NO_ROWS = [];
// A group is settled after its fields, and they again after it. Rules that never agree stop here.
const MOST_PASSES = 4;

/** Whether two answers, or two violations, say the same. */
export const same = (a, b) =>
  a === b || (a !== null && typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

const sameCell = (a, b) => a.shown === b?.shown && a.flaw === b.flaw && same(a.value, b.value);

/**
 * The visibility and value of each field of a graph, kept up to date as in a spreadsheet. `entered`
 * holds the answers as they were given; after changing it, `recalculate` the nodes concerned.
 */
export const startCells = ({ order, byKey }, entered, record) => {
  // By a node's rank, then by row; a field outside any group has one row.
  const cells = order.map(() => NO_ROWS);

  const rowsOf = ({ field }) => {
    const rows = entered[field.key];
    return Array.isArray(rows) && rows.length <= LIMITS.rows ? rows : NO_ROWS;
  };
  const cellOf = (node, row = 0) => cells[node.rank][row] ?? HIDDEN;
  const isFilled = (group, row) => cellOf(group).value?.[row] === true;

  const scope = {
    group: null,
    row: 0,
    field: (key) => byKey.get(key)?.field,
    isHidden: (key, row) => cells[byKey.get(key).rank][row] === HIDDEN,
    answer: (key) => {
      const node = byKey.get(key);
      if (!node || (node.group && node.group !== scope.group)) return null;
      return cellOf(node, node.group ? scope.row : 0).value;
    },
    column: (key) => {
      const node = byKey.get(key);
      const group = node?.field.type === 'group' ? node : node?.group;
      if (!group || !cellOf(group).shown) return null;
      if (node === group) return (cellOf(group).value ?? NO_ROWS).filter(Boolean);
      return cells[node.rank]
        .filter(({ shown }, row) => shown && isFilled(group, row))
        .map(({ value }) => value);
    },
  };

  const setRecord = (next) => {
    scope.record = next ?? {};
    scope.offset = (next?.utcOffsetMin ?? 0) * 60;
  };

  const eachRow = (node, work) => {
    scope.group = node.group;
    if (!node.group) return [work(node, 0, entered)];
    return rowsOf(node.group).map((answers, row) => {
      scope.row = row;
      return work(node, row, answers);
    });
  };

  const newCell = (node, row, answers) => {
    const { field } = node;
    const holder = node.group ?? node.section;
    if (holder && !cellOf(holder).shown) return HIDDEN;
    if (field.showWhen && holds(field.showWhen, scope) !== true) return HIDDEN;
    const { value, flaw } = valueOf(field, answers?.[field.key], scope);
    const cell = { shown: true, value, flaw };
    const before = cells[node.rank][row];
    return sameCell(cell, before) ? before : cell;
  };

  const pass = (changed, touched) => {
    const stale = [];
    const groups = new Set();
    const mark = (node) => {
      stale[node.rank] = true;
    };
    changed.forEach(mark);
    for (let rank = stale.indexOf(true); rank >= 0; rank = stale.indexOf(true, rank + 1)) {
      const node = order[rank];
      const before = cells[rank][0];
      cells[rank] = eachRow(node, newCell);
      touched.add(node);
      if (node.group) groups.add(node.group);
      // Which rows count may have changed under a group's field whose own cells did not.
      if (node.group || cells[rank][0] !== before) {
        node.feeds.forEach(mark);
        node.watchers.forEach((watcher) => touched.add(watcher));
      }
    }
    return [...groups];
  };

  /** Works out the nodes and all that follows from them. Returns every node that may be affected. */
  const recalculate = (changed) => {
    const touched = new Set();
    let next = changed;
    for (let i = 0; i < MOST_PASSES && next.length; i += 1) next = pass(next, touched);
    return touched;
  };

  setRecord(record);
  order.forEach((node) => {
    cells[node.rank] = eachRow(node, newCell);
  });
  recalculate(order.filter(({ field }) => field.fields));
  return { scope, cellOf, rowsOf, isFilled, eachRow, setRecord, recalculate };
};
