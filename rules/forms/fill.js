import { same, startCells } from './cells.js';
import { graphOf } from './graph.js';
import { breachesOf, isRequired } from './judge.js';

const HIDDEN = { shown: false, required: false, value: null, error: null, warning: null };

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
  const graph = graphOf(fields);
  const { nodes, order, byKey } = graph;
  const entered = { ...values };
  const cells = startCells(graph, entered, record);
  const { scope, cellOf, rowsOf, isFilled, eachRow } = cells;
  // By a node's rank, then by row.
  const states = [];
  const listeners = new Map();

  const newState = (node, row) => {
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
    const before = states[node.rank]?.[row];
    return before && sameState(state, before) ? before : state;
  };

  const refresh = (changed) => {
    const paths = [];
    cells.recalculate(changed).forEach((node) => {
      const before = states[node.rank];
      states[node.rank] = eachRow(node, newState);
      states[node.rank].forEach((state, row) => {
        if (state !== before[row]) paths.push(pathOf(node, row));
      });
    });
    paths.forEach((path) => listeners.get(path)?.forEach((listener) => listener()));
    return paths;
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
      cells.setRecord(next);
      return refresh(order);
    },
    /** Each field's error and warning, in form order. */
    violations: () => violationsOf(childrenOf(null), 0),
    /** The answers to store: calculated ones added; hidden, blank and unknown ones dropped. */
    values: () => answersOf(childrenOf(null), 0),
  };
};
