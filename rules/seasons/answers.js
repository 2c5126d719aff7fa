import { convert } from '../units.js';

// These serve only while a form is being filled.
const FILLING_AIDS = ['productDetail', 'sampleId'];

const keysByMeaning = (fields) =>
  fields
    .filter(({ meaning }) => meaning && !FILLING_AIDS.includes(meaning))
    .map(({ meaning, key }) => [meaning, key]);

const cleaned = (answer) => {
  if (typeof answer === 'string') return answer.trim().replace(/\s+/g, ' ') || null;
  if (typeof answer === 'boolean') return answer;
  return Number.isFinite(answer?.value) ? { value: answer.value, unit: answer.unit ?? null } : null;
};

const read = (pairs, answers) => {
  const found = {};
  for (const [meaning, key] of pairs) {
    const answer = cleaned(answers?.[key]);
    if (answer !== null) found[meaning] = answer;
  }
  return found;
};

/**
 * Prepares a form's fields for reading by meaning, or gives null if they have none. The function
 * that it returns turns a record's values into `{ top, rows, all, having, lacking }`.
 */
export const meaningReader = (fields) => {
  const topPairs = keysByMeaning(fields);
  const groups = fields
    .filter(({ type }) => type === 'group')
    .map((group) => [group.key, keysByMeaning(group.fields)])
    .filter(([, pairs]) => pairs.length);
  if (!topPairs.length && !groups.length) return null;

  return (values) => {
    const top = read(topPairs, values);
    const byGroup = groups.map(([key, pairs]) =>
      Array.isArray(values[key]) ? values[key].map((row) => read(pairs, row)) : [],
    );
    const rows = byGroup.flat();
    const scopes = [top, ...rows];
    return {
      top,
      rows,
      /** Every answer with this meaning. */
      all: (meaning) => scopes.filter((scope) => meaning in scope).map((scope) => scope[meaning]),
      /** The rows that answer one of the meanings, each laid over the top level; else the top level. */
      having: (...meanings) => {
        const answers = (scope) => meanings.some((meaning) => meaning in scope);
        const own = rows.filter(answers).map((row) => ({ ...top, ...row }));
        return own.length || !answers(top) ? own : [top];
      },
      /** How many rows, or else the top level, have a field with this meaning and leave it blank. */
      lacking: (meaning) => {
        const asks = (pairs) => pairs.some(([other]) => other === meaning);
        const asked = byGroup.filter((_, i) => asks(groups[i][1])).flat();
        const blank = asked.filter((row) => !(meaning in row)).length;
        if (blank < asked.length) return blank;
        return meaning in top ? 0 : blank || Number(asks(topPairs));
      },
    };
  };
};

/** A number answer in the given unit; null if it is blank or does not convert. */
export const valueIn = (answer, unit) => (answer ? convert(answer.value, answer.unit, unit) : null);
