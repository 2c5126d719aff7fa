const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?`;
const TUPLE = new RegExp(String.raw`^(${NUMBER}),(${NUMBER})(?:,[^,]*)?$`);

// Nearly every list is JSON once it has brackets, and the engine reads that many times faster.
const readAsJson = (text) => {
  try {
    const list = JSON.parse(`[[${text.replace(/\s+/g, '],[')}]]`);
    return list.every(({ length }) => length === 2 || length === 3) ? list : null;
  } catch {
    return null;
  }
};

const readLoosely = (text) => {
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ');
  const matches = tuples.map((tuple) => TUPLE.exec(tuple));
  return matches.includes(null)
    ? null
    : matches.map((match) => [Number(match[1]), Number(match[2])]);
};

/** The positions in the text of a `coordinates` element, or null if one cannot be read. */
const readCoordinates = (written) => {
  const text = written.trim();
  return text ? (readAsJson(text) ?? readLoosely(text)) : [];
};

export default readCoordinates;
