/**
 * A failure that the user can act on. It carries no wording: the app words it from the
 * `problem_<code>` text, filled in with `details`.
 */
export default class Problem extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Problem';
    this.code = code;
    this.details = details;
  }
}
