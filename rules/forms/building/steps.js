// The builder shows a formula as a calculator would take it: a first term, then steps of
// `{ op, term }`, each applied to the result so far. A term that is itself a formula is a bracket.

/** A formula as its steps. The first has no `op`, and a function has no `term`. */
export const stepsOf = (formula) => {
  if (!formula) return [];
  if (!formula.of) return [{ term: formula }];
  const { op, of } = formula;
  const own = of.length > 1 ? of.slice(1).map((term) => ({ op, term })) : [{ op }];
  return [...stepsOf(of[0]), ...own];
};

/** The formula that steps make, starting from the first with a term; undefined if none has one. */
export const formulaOf = (steps) =>
  steps.reduce((sofar, { op, term }) => {
    if (!sofar) return term;
    if (!term) return { op, of: [sofar] };
    return { op, of: sofar.op === op ? [...sofar.of, term] : [sofar, term] };
  }, undefined);

/** The formula inside brackets, which are given as the index of a step at each level. */
export const bracketAt = (formula, brackets) =>
  brackets.reduce((inner, index) => stepsOf(inner)[index]?.term, formula);

/** A formula with what is inside some brackets replaced. */
export const withBracketAt = (formula, [index, ...deeper], inner) => {
  if (index === undefined) return inner;
  const steps = stepsOf(formula);
  steps[index] = { ...steps[index], term: withBracketAt(steps[index].term, deeper, inner) };
  return formulaOf(steps);
};
