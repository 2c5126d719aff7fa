import { termsOf } from './fields.js';

const graphs = new WeakMap();

const nodesOf = (fields) => {
  const nodes = [];
  const add = (field, group, section) => {
    const node = { field, group, section, needs: [], feeds: [], watchers: [], rank: -1 };
    nodes.push(node);
    return node;
  };
  let section = null;
  fields.forEach((field) => {
    const node = add(field, null, field.type === 'section' ? null : section);
    if (field.type === 'section') section = node;
    field.fields?.forEach((child) => add(child, node, null));
  });
  return nodes;
};

const link = (node, byKey) => {
  const { showWhen, formula, requiredWhen, checks } = node.field;
  const sourcesOf = (terms) => terms.map(({ key }) => byKey.get(key)).filter(Boolean);
  if (showWhen || formula) node.needs = sourcesOf(termsOf([showWhen], formula));
  if (node.group ?? node.section) node.needs.push(node.group ?? node.section);
  node.needs.forEach((source) => source.feeds.push(node));
  if (requiredWhen || checks) {
    const watched = sourcesOf(termsOf([requiredWhen, ...(checks ?? [])]));
    watched.forEach((source) => source.watchers.push(node));
  }
};

const sort = (nodes) => {
  const [order, cycles, path] = [[], [], []];
  const visit = (node) => {
    if (node.rank >= 0) return;
    if (path.includes(node)) {
      cycles.push(path.slice(path.indexOf(node)));
      return;
    }
    path.push(node);
    node.needs.forEach(visit);
    path.pop();
    node.rank = order.push(node) - 1;
  };
  nodes.forEach(visit);
  return { order, cycles };
};

/**
 * What depends on what in a list of fields, worked out once per list. A node `feeds` those whose
 * visibility or value needs it, and its `watchers` only check against it. `nodes` are in form
 * order; in `order` each comes after all that it needs, but for any `cycles`.
 */
export const graphOf = (fields) => {
  if (!graphs.has(fields)) {
    const nodes = nodesOf(fields);
    const byKey = new Map();
    nodes.forEach((node) => byKey.set(node.field.key, node));
    nodes.forEach((node) => link(node, byKey));
    graphs.set(fields, { nodes, byKey, ...sort(nodes) });
  }
  return graphs.get(fields);
};
