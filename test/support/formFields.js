// Short ways to write a template's fields, each labelled with its key.

export const field = (key, type, settings) => ({ key, type, label: key, ...settings });

export const number = (key, unit, settings) =>
  field(key, 'number', { ...(unit && { unit }), ...settings });

export const calculated = (key, formula, unit, settings) => ({
  ...number(key, unit, settings),
  type: 'calculated',
  formula,
});

export const group = (key, fields, settings) => field(key, 'group', { fields, ...settings });

/** A number's answer. */
export const q = (value, unit = null) => ({ value, unit });
