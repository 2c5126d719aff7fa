const NOT_ASCII = /[^ -~]/;

/** Text without case or accents, for searching and matching names. */
export const foldText = (text) =>
  (NOT_ASCII.test(text)
    ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : text
  ).toLowerCase();

/** A test for text that holds every word of the query, ignoring case and accents. */
export const textMatcher = (query) => {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (text) => {
    const folded = foldText(text);
    return words.every((word) => folded.includes(word));
  };
};
