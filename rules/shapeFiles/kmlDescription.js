import { Parser } from 'htmlparser2';

const UNSEEN = ['head', 'script', 'style'];
const BREAKS = ['br', 'div', 'li', 'p', 'td', 'th', 'tr'];

/**
 * A placemark's description as property entries. ArcGIS writes a feature's attributes there as a
 * table of two columns; any other HTML gives its words.
 */
export const describedProperties = (html) => {
  if (!/<\w[^<]*>|&\w+;/.test(html)) return [['description', html]];
  const entries = [];
  let words = '';
  let cells = [];
  let rowStart = 0;
  let unseen = 0;
  new Parser({
    onopentagname: (tag) => {
      if (UNSEEN.includes(tag)) unseen += 1;
      if (BREAKS.includes(tag)) words += ' ';
      if (tag === 'tr') [cells, rowStart] = [[], words.length];
      if (tag === 'td' || tag === 'th') cells.push('');
    },
    ontext: (text) => {
      if (unseen) return;
      words += text;
      if (cells.length) cells[cells.length - 1] += text;
    },
    onclosetag: (tag) => {
      if (UNSEEN.includes(tag)) unseen -= 1;
      if (tag !== 'tr') return;
      if (cells.length === 2 && cells[0].trim()) {
        if (cells[1].trim() !== '<Null>') entries.push(cells);
        words = words.slice(0, rowStart);
      }
      cells = [];
    },
  }).end(html);
  return [...entries, ['description', words.replace(/\s+/g, ' ')]];
};
