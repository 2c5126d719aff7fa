import { isBlank } from '../forms/answers.js';
import { isTreatedArea } from './areas.js';
import { placesOf } from './paths.js';

const TELLING = ['text', 'singleChoice', 'multiChoice', 'number', 'calculated'];
const HEADLINES = ['product', 'crop', 'variety', 'harvestedAmount', 'sampleId'];
const MOST = 3;

/** The few answers that best tell one record from the next in a list, as places. */
export const headlinesOf = (fields, values) => {
  const places = placesOf(fields, values).filter(
    ({ field, answer }) =>
      TELLING.includes(field.type) && !isTreatedArea(field) && !isBlank(answer),
  );
  const meant = places.filter(({ field }) => HEADLINES.includes(field.meaning));
  return (meant.length ? meant : places).slice(0, MOST);
};
