const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const markupOf = (value) => {
  if (Array.isArray(value)) return value.map(markupOf).join('');
  if (value === null || value === undefined || value === false) return '';
  return value.markup ?? String(value).replace(/[&<>"']/g, (mark) => ESCAPES[mark]);
};

/** A template tag that gives `{ markup }`. Whatever is put in is escaped, unless this tag made it. */
const html = (strings, ...values) => ({
  markup: strings.map((string, i) => string + markupOf(values[i])).join(''),
});

export default html;
