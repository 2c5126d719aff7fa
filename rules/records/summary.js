import { isBlank } from '../forms/answers.js';
import { withoutNoise } from '../forms/quantities.js';
import { convert } from '../units.js';
import { isTreatedArea } from './areas.js';
import { placesOf } from './paths.js';

const TELLING = ['text', 'singleChoice', 'multiChoice', 'number', 'calculated'];
const HEADLINES = ['product', 'crop', 'variety', 'harvestedAmount', 'sampleId'];
const MOST = 3;

// A harvest's loads read as their sum. One that is blank, or in a unit of its own, leaves them apart.
const withLoadsSummed = (places) => {
  const loads = places.filter(({ field, group }) => group && field.meaning === 'harvestedAmount');
  const [first] = loads;
  const amounts = loads.map(({ answer }) =>
    Number.isFinite(answer?.value) ? convert(answer.value, answer.unit, first.answer?.unit) : null,
  );
  if (!first || amounts.includes(null)) return places;
  const answer = { unit: first.answer.unit, value: withoutNoise(amounts.reduce((a, b) => a + b)) };
  return places.flatMap((place) => {
    if (place === first) return { ...place, answer };
    return loads.includes(place) ? [] : place;
  });
};

/** The few answers that best tell one record from the next in a list, as places. */
export const headlinesOf = (fields, values) => {
  const places = withLoadsSummed(placesOf(fields, values)).filter(
    ({ field, answer }) =>
      TELLING.includes(field.type) && !isTreatedArea(field) && !isBlank(answer),
  );
  const meant = places.filter(({ field }) => HEADLINES.includes(field.meaning));
  return (meant.length ? meant : places).slice(0, MOST);
};
