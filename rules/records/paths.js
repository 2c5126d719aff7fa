/**
 * Every place in a form that can hold one answer, as `{ field, path, answer }`, in form order.
 * Inside a repeating group it also has the `group` and the `row` number. `rowCount(group)` may ask
 * for more rows than `values` has.
 */
export const placesOf = (fields, values, rowCount = ({ key }) => values[key]?.length ?? 0) =>
  fields.flatMap((field) => {
    if (field.type === 'section') return [];
    if (field.type !== 'group') return [{ field, path: field.key, answer: values[field.key] }];
    return Array.from({ length: rowCount(field) }, (_, row) =>
      field.fields.map((child) => ({
        field: child,
        group: field,
        row,
        path: `${field.key}.${row}.${child.key}`,
        answer: values[field.key]?.[row]?.[child.key],
      })),
    ).flat();
  });

/** A copy of `values` with `change(place)` as the answer of each place; undefined removes it. */
export const mapAnswers = (fields, values, change) => {
  const copy = JSON.parse(JSON.stringify(values));
  for (const place of placesOf(fields, copy)) {
    const holder = place.group ? copy[place.group.key][place.row] : copy;
    const answer = change(place);
    if (answer === undefined) delete holder[place.field.key];
    else holder[place.field.key] = answer;
  }
  return copy;
};
