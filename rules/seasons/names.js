import { foldText } from '../text.js';

const SEPARATORS = /[\s!-/:-@[-`{-~®™©·\u2010-\u2015\u2018\u2019]+/g;
const isDigit = (character) => character >= '0' && character <= '9';

/**
 * The key under which spellings of one product or lot meet: no case, accents, spaces or punctuation,
 * but for a break between digits, so that 10-34-0 stays apart from 103-4-0.
 */
export const nameKey = (name) =>
  foldText(name).replace(SEPARATORS, (gap, at, text) =>
    isDigit(text[at - 1]) && isDigit(text[at + gap.length]) ? '-' : '',
  );

/** What a search looks for in a key that has had its breaks taken out. */
export const searchKey = (text) => nameKey(text).replace(/-/g, '');
