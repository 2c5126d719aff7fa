import { withoutNoise } from '../forms/quantities.js';
import { settleAnswers } from '../forms/record.js';
import Problem from '../problem.js';
import { convert } from '../units.js';
import { isTreatedArea, withoutTypedArea } from './areas.js';
import { mapAnswers, placesOf } from './paths.js';
import { addsUp, meantTotals, totalsOf } from './totals.js';

// A formula that rounds up may come to a little more in parts than as a whole.
const TOLERANCE = 0.001;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

// The running total is rounded, not each part, so that the parts add up to what was typed.
const partOf = ({ integer }, value, [from, to]) => {
  const rounded = (part) => (integer ? Math.round(part) : Number(part.toPrecision(6)));
  const upTo = (share) => (share === 1 ? value : rounded(value * share));
  return withoutNoise(upTo(to) - upTo(from));
};

// By id, so that the order in which the fields were picked changes no figure.
const rangeOf = (place, places) => {
  const areas = (keep) => sum(places.filter(keep).map(({ areaHa }) => areaHa));
  const upTo = (keep) => areas(keep) / areas(() => true);
  return [
    upTo(({ assetId }) => assetId < place.assetId),
    upTo(({ assetId }) => assetId <= place.assetId),
  ];
};

// A fixed amount in a formula, such as a truck's known tare, would be taken off once for each field.
const checkSums = (fields, whole, parts) => {
  const meant = meantTotals(fields);
  const totalsIn = ({ values, areaHa }) =>
    placesOf(fields, settleAnswers(fields, values, { areaHa }).values).filter(
      ({ field, answer }) => meant.includes(field) && answer && addsUp(field, answer.unit),
    );
  const shared = parts.flatMap(totalsIn);
  for (const { field, path, answer } of totalsIn(whole)) {
    const total = sum(shared.filter((each) => each.path === path).map((each) => each.answer.value));
    if (Math.abs(total - answer.value) > TOLERANCE * Math.abs(answer.value)) {
      throw new Problem('batch_not_shared', { label: field.label });
    }
  }
};

/**
 * A record's `{ values, areaHa }` for work on part of an asset. Where the form asks for the area
 * worked, that is the answer, and the record keeps the asset's own: seasons need both to add up passes.
 */
export const onPart = (fields, values, areaHa) => {
  const field = areaHa && fields.find((one) => isTreatedArea(one) && one.meaning === 'area');
  if (!field || !settleAnswers(fields, values, { areaHa }).values[field.key])
    return { values, areaHa };
  const { key, unit } = field;
  return {
    values: { ...values, [key]: { value: withoutNoise(convert(areaHa, 'ha', unit)), unit } },
  };
};

/**
 * The answers of each of one job's `places` (`{ assetId, name, areaHa }`). Typed totals are shared
 * out by area, and the treated area is left to each place. `choices` are those of `totalsOf`.
 */
export const shareAnswers = (version, typed, places, choices) => {
  const { fields } = version;
  const values = withoutTypedArea(fields, typed);
  const totals = totalsOf(version, choices).flatMap(({ field, total }) => (total ? field : []));
  const isShared = ({ field, answer }) =>
    totals.includes(field) &&
    Number.isFinite(answer?.value) &&
    addsUp(field, answer.unit || field.unit);
  const first = placesOf(fields, values).find(isShared);
  if (!first) return places.map(() => values);

  const unmeasured = places.find(({ areaHa }) => !areaHa);
  if (unmeasured) {
    throw new Problem('batch_needs_area', { name: unmeasured.name, label: first.field.label });
  }
  const parts = places.map((place) => {
    const range = rangeOf(place, places);
    const share = ({ field, answer }) =>
      isShared({ field, answer })
        ? { value: partOf(field, answer.value, range), unit: answer.unit, whole: answer }
        : answer;
    return { areaHa: place.areaHa, values: mapAnswers(fields, values, share) };
  });
  checkSums(fields, { values, areaHa: sum(places.map(({ areaHa }) => areaHa)) }, parts);
  return parts.map((part) => part.values);
};
