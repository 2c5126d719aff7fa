import { Parser } from 'htmlparser2';
import Problem from '../problem.js';
import KmlElement from './kmlElement.js';
import { readPlacemark } from './kmlPlacemark.js';
import { checkDepth, checkFeatureCount } from './limits.js';

const CHUNK = 32 * 1024;
const ROOTS = ['kml', 'Document', 'Folder', 'Placemark'];
const DETAILS = ['name', 'description', 'ExtendedData'];
const GEOMETRIES = 'Point LineString LinearRing Polygon MultiGeometry Track MultiTrack'.split(' ');

const LIST_TAG = '<coordinates>';

const textBeforeTag = (text, at) => text.slice(at, Math.max(at, text.indexOf('<', at)));

const localName = (tag) => tag.slice(tag.indexOf(':') + 1);

// Follows the parser through the file, and keeps only the placemark that it is in.
const createWalker = ({ features, links }) => {
  const open = [];
  const folders = [];
  let placemark = null;
  let details = null;
  // Where text goes; null inside anything that is not read, such as a style.
  let element = null;

  const enter = (tag, attributes) => {
    const above = open.at(-1)?.tag;
    if (!above && !ROOTS.includes(tag))
      throw new Problem('import_wrong_kind', { kind: tag.slice(0, 30).toUpperCase() });
    if (tag === 'Placemark' && !placemark) {
      checkFeatureCount(features.length + 1);
      placemark = new KmlElement(tag, {}, new KmlElement('Document', {}));
      details = new KmlElement(tag, {});
      return placemark;
    }
    if (placemark && element === placemark) {
      if (DETAILS.includes(tag)) return new KmlElement(tag, attributes, details);
      return GEOMETRIES.includes(tag) ? new KmlElement(tag, attributes, placemark) : null;
    }
    // HTML that was written into a description without escaping gives its words.
    if (element)
      return element.tagName === 'description' ? element : new KmlElement(tag, attributes, element);
    if (placemark) return null;
    if (tag === 'Folder') folders.push({ name: '' });
    const wanted =
      (tag === 'name' && above === 'Folder') ||
      (tag === 'href' && open.at(-2)?.tag === 'NetworkLink');
    return wanted ? new KmlElement(tag, attributes) : null;
  };

  const leave = (tag, left) => {
    if (placemark) {
      if (left !== placemark) return;
      features.push({ ...readPlacemark(placemark, details), folders: [...folders] });
      placemark = null;
    } else if (tag === 'Folder') folders.pop();
    else if (left && tag === 'name') folders.at(-1).name = left.textContent.trim();
    else if (left && tag === 'href') links.push(left.textContent.trim());
  };

  return {
    isInside: () => open.length > 0,
    isAtList: () => element?.tagName === 'coordinates' && !element.textContent,
    onopentag: (name, attributes) => {
      const tag = localName(name);
      element = enter(tag, attributes);
      open.push({ tag, element });
      checkDepth(open.length);
    },
    ontext: (text) => {
      if (element) element.textContent += text;
    },
    onclosetag: () => {
      const closed = open.pop();
      if (closed) leave(closed.tag, closed.element);
      element = open.at(-1)?.element ?? null;
    },
  };
};

/**
 * Reads KML into one layer, a piece at a time. Each feature has the names of its `folders`, from the
 * outside in. `links` are the addresses of its network links, which are never fetched.
 */
export const readKml = async (text, step) => {
  const layer = { features: [], links: [], system: null };
  const walker = createWalker(layer);
  const parser = new Parser(walker, { xmlMode: true });
  let at = 0;
  while (at < text.length) {
    const piece = text.slice(at, at + CHUNK);
    const tag = piece.indexOf(LIST_TAG);
    const length = tag < 0 ? piece.length : tag + LIST_TAG.length;
    parser.write(piece.slice(0, length));
    at += length;
    // The parser goes a letter at a time, so a list of plain text, most of any file, is taken past it.
    const list = tag >= 0 && walker.isAtList() ? textBeforeTag(text, at) : '';
    if (list && !list.includes('&')) {
      walker.ontext(list);
      at += list.length;
    }
    await step(at / text.length);
  }
  if (walker.isInside()) throw new Problem('import_cut_short');
  for (const feature of layer.features) feature.folders = feature.folders.map(({ name }) => name);
  return layer;
};
