// Two people may each enter the same load. Two loads may also weigh the same, so a load is left out
// of the yield only when its records say more than that.
import { withoutNoise } from '../forms/quantities.js';
import { convert } from '../units.js';
import { nameKey } from './names.js';

const keyOf = ({ assetId, day }, { amount: { value, unit }, moisture }) => {
  const kg = convert(value, unit, 'kg');
  return [assetId, day, withoutNoise(kg ?? value), kg === null ? unit : 'kg', moisture].join();
};

/** The groups of loads, each `{ work, load, place }`, that agree in asset, day, amount and moisture. */
export const alikeLoads = (works) => {
  const groups = new Map();
  for (const work of works.filter(({ event }) => event.kind === 'harvest')) {
    work.detail.loads.forEach((load, place) => {
      const key = keyOf(work.event, load);
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push({ work, load, place });
    });
  }
  return [...groups.values()].filter((group) => group.some(({ work }) => work !== group[0].work));
};

/** Whether a field may name a load, as a ticket or lot does. What is kept, such as the buyer, does not. */
export const isReference = ({ type, multiline, keepLast, meaning }) =>
  type === 'text' && !multiline && !keepLast && meaning !== 'crop';

const scopesOf = ({ fields, values }, place) => {
  const isWeighed = (scope) =>
    scope.fields.some(({ key, meaning }) => meaning === 'harvestedAmount' && scope.values[key]);
  const rows = fields.flatMap((group) =>
    group.fields ? (values[group.key] ?? []).map((row) => ({ ...group, values: row })) : [],
  );
  return [{ fields, values }, ...rows.filter(isWeighed).slice(place, place + 1)];
};

const describe = (entry, record) => {
  const answers = scopesOf(record, entry.place).flatMap(({ fields, values }) =>
    fields.filter(({ key }) => values[key]).map((field) => ({ ...field, text: values[field.key] })),
  );
  const references = answers
    .filter(isReference)
    .map((one) => ({ ...one, text: nameKey(one.text) }));
  return {
    ...entry,
    authorId: record.authorId,
    capturedAt: record.capturedAt,
    final: answers.some(({ meaning }) => meaning === 'finalHarvest'),
    references: new Map(references.map(({ key, text }) => [key, text])),
    tickets: references.filter(({ meaning, text }) => !meaning && /\d/.test(text)),
  };
};

const differ = (a, b) =>
  [...a.references].some(([key, text]) => (b.references.get(key) ?? text) !== text);

const isRepeat = (a, b, group) => {
  if (a.tickets.some(({ key }) => b.references.has(key)) || (a.final && b.final)) return true;
  // Someone who enters one amount again and again is counting bins or trailers of a usual size.
  const isUsual = (one) =>
    group.some((other) => other !== one && other.authorId === one.authorId && !differ(one, other));
  return !isUsual(a) && !isUsual(b);
};

/**
 * A season's works, oldest first, without the loads that repeat another record's. A work says how
 * many it lost, as `repeated`, and how many weighed loads only look like repeats, as `alike`.
 * `records` maps the id of each record in `alikeLoads` to that record, with its form's `fields`.
 */
export const withoutRepeats = (works, records) => {
  const [repeated, alike] = [new Set(), new Set()];
  for (const entries of alikeLoads(works)) {
    const group = entries
      .filter(({ work }) => !work.event.choice?.separate)
      .map((entry) => describe(entry, records.get(entry.work.event.id)))
      .sort((a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt));
    // A load stands for one load of each other record: two alike, entered twice, are still two.
    const matched = new Set();
    group.forEach((later, i) => {
      const twins = group
        .slice(0, i)
        .filter((one) => one.work !== later.work && !repeated.has(one.load) && !differ(one, later));
      if (!twins.length) return;
      const pairOf = (one) => `${later.work.event.id} ${group.indexOf(one)}`;
      const twin = twins.find((one) => !matched.has(pairOf(one)) && isRepeat(one, later, group));
      if (twin) {
        matched.add(pairOf(twin));
        repeated.add(later.load);
      } else if (later.load.moisture !== null) alike.add(later.load);
    });
  }
  return works.map((work) => {
    const loads = work.detail.loads.filter((load) => !repeated.has(load));
    return {
      ...work,
      detail: { ...work.detail, loads },
      repeated: work.detail.loads.length - loads.length,
      alike: loads.filter((load) => alike.has(load)).length,
    };
  });
};
