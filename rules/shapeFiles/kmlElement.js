const NONE = [];

/**
 * As much of a DOM element as togeojson reads. Hermes has no DOM, and a full one over a whole file
 * costs ten times the file's size; this holds one placemark at a time.
 */
export default class KmlElement {
  constructor(tagName, attributes, parent) {
    this.nodeType = 1;
    this.tagName = tagName;
    this.attributes = attributes;
    this.parent = parent;
    this.textContent = '';
    this.children = [];
    this.descendants = null;
    parent?.children.push(this);
    for (let above = parent; above; above = above.parent) {
      above.descendants ??= new Map();
      if (above.descendants.has(tagName)) above.descendants.get(tagName).push(this);
      else above.descendants.set(tagName, [this]);
    }
  }

  get childNodes() {
    return { length: this.children.length, item: (i) => this.children[i] };
  }

  getAttribute(name) {
    return this.attributes[name] ?? null;
  }

  getElementsByTagName(tagName) {
    return this.descendants?.get(tagName) ?? NONE;
  }

  getElementsByTagNameNS() {
    return this.getElementsByTagName('coord');
  }

  normalize() {
    return this;
  }
}
