const add = (lists, key, item) => {
  if (lists.has(key)) lists.get(key).push(item);
  else lists.set(key, [item]);
};

const reach = (start, next) => {
  const found = new Set([start]);
  for (const id of found) for (const other of next(id) ?? []) found.add(other);
  return found;
};

/**
 * Answers whose ground is whose, from each asset's `{ id, parentId, level, areaHa, successorIds, deleted }`.
 * Seasons are held by fields, and by any asset that lies in no field.
 */
export const createLineage = (assets) => {
  const byId = new Map();
  const [children, predecessors] = [new Map(), new Map()];
  for (const asset of assets) {
    byId.set(asset.id, asset);
    add(children, asset.parentId, asset.id);
    for (const id of asset.successorIds ?? []) add(predecessors, id, asset.id);
  }

  const above = (id) => [...reach(id, (one) => [byId.get(one)?.parentId].filter(Boolean))];
  const below = (id) => [...reach(id, (one) => children.get(one))];
  const isField = (id) => byId.get(id)?.level === 'field';
  const fieldOf = (id) => (isField(id) ? id : (above(id).find(isField) ?? id));
  const later = (id) => reach(id, (one) => byId.get(one)?.successorIds);

  const sharesOf = (id, path = []) => {
    const heirs = (byId.get(id)?.successorIds ?? []).filter((heir) => !path.includes(heir));
    if (!heirs.length) return new Map([[id, 1]]);
    const areas = heirs.map((heir) => byId.get(heir)?.areaHa ?? 0);
    const whole = areas.reduce((sum, area) => sum + area);
    const shares = new Map();
    heirs.forEach((heir, i) => {
      const part = whole ? areas[i] / whole : 1 / heirs.length;
      for (const [holder, share] of sharesOf(heir, [...path, id])) {
        shares.set(holder, (shares.get(holder) ?? 0) + part * share);
      }
    });
    return shares;
  };

  /** The present fields that an asset's records count for, with each one's share. They add up to 1. */
  const holdersOf = (id) => sharesOf(fieldOf(id));

  return {
    holdersOf,
    above,
    /** The assets whose records count for a field, with its share of each. Empty for any other asset. */
    sourcesOf: (holderId) => {
      if (byId.get(holderId)?.deleted || !holdersOf(holderId).has(holderId)) return new Map();
      const fields = [...reach(holderId, (one) => predecessors.get(one))];
      const ids = fields.flatMap((id) => (isField(id) ? below(id) : [id]));
      return new Map(ids.map((id) => [id, holdersOf(id).get(holderId) ?? 0]));
    },
    /** The fields whose seasons can change with an asset: its own, and the other parts of its splits. */
    affectedBy: (id) =>
      [id, ...(predecessors.get(id) ?? [])].flatMap((one) => [...holdersOf(one).keys()]),
    /** The assets that a restriction on one asset closes: itself, what lies in it, and its field. */
    closedWith: (id) => {
      const inside = [...later(id)].flatMap(below);
      return [...new Set([...inside, ...holdersOf(id).keys()])];
    },
    /** Whether two assets share ground. Two zones of a field do not, nor two fields since merged. */
    overlap: (a, b) => {
      if (a === b) return true;
      const [fieldA, fieldB] = [fieldOf(a), fieldOf(b)];
      if (fieldA === fieldB) return above(a).includes(b) || above(b).includes(a);
      return later(fieldA).has(fieldB) || later(fieldB).has(fieldA);
    },
  };
};
