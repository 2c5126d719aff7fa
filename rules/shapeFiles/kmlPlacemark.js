import { kmlGen } from '@tmcw/togeojson';
import readCoordinates from './kmlCoordinates.js';
import { describedProperties } from './kmlDescription.js';
import { plainProperties } from './properties.js';

const SHORTEST_RING = 4;

// togeojson is slow over vertices, and drops an unreadable one or a short ring without a word. So it
// gets a stand-in for each list, which no real position equals, and the lists are put back after.
const standInFor = (index, { parent }) =>
  `${index},Infinity `.repeat(parent.tagName === 'Point' ? 1 : SHORTEST_RING);

const withLists = (geometry, lists) => {
  if (!geometry) return null;
  const { type, coordinates, geometries } = geometry;
  if (geometries) return { type, geometries: geometries.map((each) => withLists(each, lists)) };
  const listOf = (path) => (path[0][1] === Infinity && lists[path[0][0]]) || path;
  if (type === 'Point') return { type, coordinates: listOf([coordinates])[0] };
  return { type, coordinates: type === 'Polygon' ? coordinates.map(listOf) : listOf(coordinates) };
};

const geometryOf = (placemark) => {
  const lists = [];
  for (const element of placemark.getElementsByTagName('coordinates')) {
    const list = readCoordinates(element.textContent);
    if (!list || (element.parent.tagName === 'Point' && list.length > 1))
      return { fault: 'bad_position' };
    element.textContent = list.length ? standInFor(lists.push(list) - 1, element) : '';
  }
  for (const fix of placemark.getElementsByTagName('coord')) {
    fix.textContent = fix.textContent.trim().replace(/[\s,]+/g, ' ');
  }
  const [{ geometry }] = kmlGen(placemark.parent);
  return { geometry: withLists(geometry, lists) };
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
