import { parseStrictly } from '../jsonText.js';

const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?`;
const TUPLE = new RegExp(String.raw`^(${NUMBER}),(${NUMBER})(?:,[^,]*)?$`);

// Nearly every list is JSON once it has brackets, and the engine reads that many times faster.
const readAsJson = (text) => {
  const list = parseStrictly(`[[${text.replace(/\s+/g, '],[')}]]`);
  return list?.every((tuple) => tuple?.length === 2 || tuple?.length === 3) ? list : null;
};

const readTuples = (text) => {
  const matches = text.split(/\s+/).map((tuple) => TUPLE.exec(tuple));
  return matches.includes(null)
    ? null
    : matches.map((match) => [Number(match[1]), Number(match[2])]);
};

const withoutSpacedCommas = (text) => text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');

/** The positions in the text of a `coordinates` element, or null if one cannot be read. */
const readCoordinates = (written) => {
  const text = written.trim();
  return text
    ? (readAsJson(text) ?? readTuples(text) ?? readTuples(withoutSpacedCommas(text)))
    : [];
};

export default readCoordinates;
