/**
 * A value kept as its JSON text, in pieces. Coordinates take less than half the memory this way,
 * and the database stores the text as it is. `JSON.stringify` writes it like the value itself.
 */
export class JsonText {
  constructor(...pieces) {
    this.pieces = pieces;
  }

  get text() {
    return this.pieces.join('');
  }

  /** Whether it may be laid out with spaces or line breaks. */
  get isSpaced() {
    return this.pieces.some((piece) => piece.includes(' ') || piece.includes('\n'));
  }

  toJSON() {
    return JSON.parse(this.text);
  }
}

/** The value of a JsonText, parsed anew at each call. Any other value is given back. */
export const parsed = (value) => (value instanceof JsonText ? value.toJSON() : value);

/** The value in a text, or undefined if it is not JSON. */
export const parseStrictly = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};
