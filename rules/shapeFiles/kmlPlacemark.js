import { kmlGen } from '@tmcw/togeojson';
import { describedProperties } from './kmlDescription.js';
import { plainProperties } from './properties.js';

const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?`;
const BAD_TUPLE = new RegExp(String.raw`\s(?!${NUMBER},${NUMBER}(?:,[^\s,]*)?(?:\s|$))\S`);
const SHORTEST_RING = 4;

// togeojson drops a vertex that it cannot read, and a ring that is too short, without a word.
// So each list is put in the form that it expects, and false means that a vertex is unreadable.
const prepareCoordinates = (element) => {
  let text = element.textContent.trim();
  if (BAD_TUPLE.test(` ${text}`)) {
    text = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
    if (BAD_TUPLE.test(` ${text}`)) return false;
  }
  const tuples = text.split(/\s+/, SHORTEST_RING);
  if (element.parent.tagName === 'Point') {
    if (tuples.length > 1) return false;
  } else if (tuples.length < SHORTEST_RING) text += ` ${tuples.at(-1)}`.repeat(SHORTEST_RING);
  element.textContent = text;
  return true;
};

const geometryOf = (placemark) => {
  if (!placemark.getElementsByTagName('coordinates').every(prepareCoordinates))
    return { fault: 'bad_position' };
  for (const fix of placemark.getElementsByTagName('coord')) {
    fix.textContent = fix.textContent.trim().replace(/[\s,]+/g, ' ');
  }
  const [{ geometry }] = kmlGen(placemark.parent);
  return { geometry };
};

const textOf = (element) => (element.getElementsByTagName('value')[0] ?? element).textContent;

/**
 * A placemark as a feature, from its geometry's elements and those of its `details`. Values stay
 * text, as written, and the placemark's own name comes before any datum called `name`.
 */
export const readPlacemark = (placemark, details) => {
  const found = (tag) => details.getElementsByTagName(tag);
  const name = found('name')[0]?.textContent.trim();
  const data = [...found('Data'), ...found('SimpleData')].map((datum) => {
    const key = datum.getAttribute('name') ?? '';
    return [key === 'name' && name && name !== textOf(datum) ? 'name (data)' : key, textOf(datum)];
  });
  const described = describedProperties(found('description')[0]?.textContent ?? '');
  const properties = plainProperties([['name', name], ...described, ...data, ['name', name]]);
  return { ...geometryOf(placemark), properties };
};
