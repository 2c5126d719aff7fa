import { holds } from './evaluate.js';
import { graphOf } from './graph.js';
import { breachesOf, isRequired, valueOf } from './judge.js';
import { LIMITS } from './schema.js';

const HIDDEN_CELL = { shown: false, value: null, flaw: null };
const HIDDEN = { shown: false, required: false, value: null, error: null, warning: null };
const NO_ROWS = [];

const same = (a, b) =>
  a === b || (a !== null && typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

const sameCell = (a, b) => a.shown === b?.shown && a.flaw === b.flaw && same(a.value, b.value);

const sameState = (a, b) =>
  a.shown === b.shown &&
  a.required === b.required &&
  a.value === b.value &&
  same(a.error, b.error) &&
  same(a.warning, b.warning);

const pathOf = ({ field, group }, row) =>
  group ? `${group.field.key}.${row}.${field.key}` : field.key;

/**
 * One filling of a form. It keeps each field's visibility, value and violations, and after an
 * answer works out again only what depends on it. A path is `key`, or `group.row.key`. `record`
 * gives `areaHa`, `capturedAt` and `utcOffsetMin`. Unfinished templates can be filled too: whatever
 * refers to a missing field is blank.
 */
export const startFill = (fields, values, record) => {
  const { nodes, order, byKey } = graphOf(fields);
  const entered = { ...values };
  // By a node's rank, then by row; a field outside any group has one row.
  const cells = order.map(() => NO_ROWS);
  const states = order.map(() => NO_ROWS);
  const listeners = new Map();

  const rowsOf = ({ field }) => {
    const rows = entered[field.key];
    return Array.isArray(rows) && rows.length <= LIMITS.rows ? rows : NO_ROWS;
  };
  const cellOf = (node, row = 0) => cells[node.rank][row] ?? HIDDEN_CELL;
  const isFilled = (group, row) => cellOf(group).value?.[row] === true;

  const scope = {
    group: null,
    row: 0,
    field: (key) => byKey.get(key)?.field,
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
      const counted = cells[node.rank].filter(
        ({ value }, row) => value !== null && isFilled(group, row),
      );
      return counted.map(({ value }) => value);
    },
  };

  const eachRow = (node, work) => {
    scope.group = node.group;
    if (!node.group) return [work(node, entered, 0)];
    return rowsOf(node.group).map((answers, row) => {
      scope.row = row;
      return work(node, answers, row);
    });
  };

  const newCell = (node, answers, row) => {
    const { field } = node;
    const holder = node.group ?? node.section;
    if (holder && !cellOf(holder).shown) return HIDDEN_CELL;
    if (field.showWhen && holds(field.showWhen, scope) !== true) return HIDDEN_CELL;
    const { value, flaw } = valueOf(field, answers?.[field.key], scope);
    const [cell, before] = [{ shown: true, value, flaw }, cells[node.rank][row]];
    return sameCell(cell, before) ? before : cell;
  };

  const newState = (node, answers, row) => {
    const { field, group } = node;
    const cell = cellOf(node, row);
    if (!cell.shown) return HIDDEN;
    const required = isRequired(field, scope);
    const state = { shown: true, required, value: cell.value, error: null, warning: null };
    if (!group || isFilled(group, row)) {
      breachesOf(field, cell, required, scope).forEach((breach) => {
        const place = { path: pathOf(node, row), label: field.label };
        state[breach.warn ? 'warning' : 'error'] ??= { ...place, ...breach };
      });
    }
    const before = states[node.rank][row];
    return before && sameState(state, before) ? before : state;
  };

  const refresh = (changed) => {
    const [stale, unjudged] = [[], new Set()];
    changed.forEach((node) => {
      stale[node.rank] = true;
    });
    for (let rank = stale.indexOf(true); rank >= 0; rank = stale.indexOf(true, rank + 1)) {
      const [node, before] = [order[rank], cells[rank]];
      const after = eachRow(node, newCell);
      cells[rank] = after;
      unjudged.add(node);
      // Which rows count may have changed under a field whose own cells did not.
      if (node.group || after[0] !== before[0]) {
        node.feeds.forEach((next) => {
          stale[next.rank] = true;
        });
        node.watchers.forEach((watcher) => unjudged.add(watcher));
      }
    }
    const paths = [];
    unjudged.forEach((node) => {
      const before = states[node.rank];
      states[node.rank] = eachRow(node, newState);
      states[node.rank].forEach((state, row) => {
        if (state !== before[row]) paths.push(pathOf(node, row));
      });
    });
    paths.forEach((path) => listeners.get(path)?.forEach((listener) => listener()));
    return paths;
  };

  const readRecord = (next) => {
    scope.record = next ?? {};
    scope.offset = (next?.utcOffsetMin ?? 0) * 60;
  };

  const locate = (path) => {
    const [first, row, key] = path.split('.');
    return { node: byKey.get(key ?? first), row: key ? Number(row) : 0 };
  };

  const childrenOf = (node) => nodes.filter(({ group }) => group === node);

  const answersOf = (members, row) => {
    const answers = {};
    members.forEach((node) => {
      const { value } = cellOf(node, row);
      if (value === null) return;
      const children = node.field.type === 'group' && childrenOf(node);
      answers[node.field.key] = children
        ? value.flatMap((filled, index) => (filled ? [answersOf(children, index)] : []))
        : value;
    });
    return answers;
  };

  const violationsOf = (members, row) =>
    members.flatMap((node) => {
      const { error, warning } = states[node.rank][row];
      const children = node.field.type === 'group' ? childrenOf(node) : null;
      const within = children && rowsOf(node).flatMap((each, i) => violationsOf(children, i));
      return [...(within ?? []), error, warning].filter(Boolean);
    });

  readRecord(record);
  order.forEach((node) => {
    cells[node.rank] = eachRow(node, newCell);
  });
  order.forEach((node) => {
    states[node.rank] = eachRow(node, newState);
  });

  return {
    /** `{ shown, required, value, error, warning }`: the same object until one of them changes. */
    stateOf: (path) => {
      const { node, row } = locate(path);
      return (node && states[node.rank][row]) ?? HIDDEN;
    },
    /** Calls back when a path's state changes. Returns a function that stops it. */
    subscribe: (path, listener) => {
      if (!listeners.has(path)) listeners.set(path, new Set());
      listeners.get(path).add(listener);
      return () => listeners.get(path).delete(listener);
    },
    /** Enters an answer, or all the rows of a group. Returns the paths whose state changed. */
    set: (path, answer) => {
      const { node, row } = locate(path);
      if (!node) return [];
      const { field, group } = node;
      if (!group) {
        entered[field.key] = answer;
        return refresh(field.type === 'group' ? [node, ...childrenOf(node)] : [node]);
      }
      const known = rowsOf(group);
      const rows = Array.from(
        { length: Math.max(known.length, row + 1) },
        (_, i) => known[i] ?? {},
      );
      rows[row] = { ...rows[row], [field.key]: answer };
      entered[group.field.key] = rows;
      return refresh(row < known.length ? [group, node] : [group, ...childrenOf(group)]);
    },
    /** Follows a change of the record's asset or time. */
    setRecord: (next) => {
      readRecord(next);
      return refresh(order);
    },
    /** Each field's error and warning, in form order. */
    violations: () => violationsOf(childrenOf(null), 0),
    /** The answers to store: calculated ones added; hidden, blank and unknown ones dropped. */
    values: () => answersOf(childrenOf(null), 0),
  };
};
