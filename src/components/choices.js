/** Whether `option` is the value, or one of the values of a `multiple` choice. */
export const isChosen = (value, option, multiple) =>
  multiple ? (value ?? []).includes(option) : value === option;

/** A list with `option` added, or taken out if it was there. */
export const toggled = (values, option) =>
  values?.includes(option)
    ? values.filter((value) => value !== option)
    : [...(values ?? []), option];
