import { useEffect, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { isBlank } from '../../../rules/forms/answers.js';
import { startingAnswers } from '../../../rules/forms/defaults.js';
import { isInput } from '../../../rules/forms/fields.js';
import { LIMITS } from '../../../rules/forms/schema.js';
import useFillContext from '../../hooks/useFillContext.js';
import { rowTitle } from '../../i18n/answers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import Button from '../Button.js';
import { toggled } from '../choices.js';
import FieldNote from '../FieldNote.js';
import { confirm } from '../notices.js';
import GroupRow from './GroupRow.js';
import { blankAnswers, nameOf } from './names.js';
import SectionHeading from './SectionHeading.js';

// A row of fewer fields is hardly taller than its summary.
const FOLDS_FROM = 4;

// The next load is weighed in the same units. A product's rate says nothing of the next product's.
const unitsIn = (fields, row) =>
  Object.fromEntries(
    fields
      .filter(({ key, units, meaning }) => units && !meaning && row?.[key]?.unit)
      .map(({ key }) => [key, { value: null, unit: row[key].unit }]),
  );

/**
 * A repeating group: a box of fields for each row. Long rows fold away once they are done, so that a
 * tank mix or a day's loads stay in sight together. `worked` says which rows hold an answer.
 */
const GroupAnswer = ({ form, field, look, frame, worked }) => {
  const context = useFillContext();
  const { key, fields } = field;
  const list = useFieldArray({ control: form.control, name: nameOf(key) });
  const folds = fields.length >= FOLDS_FROM;
  const stateOf = (row, child) => form.fill.stateOf(`${key}.${row}.${child.key}`);
  const isSound = ({ error, warning }) => !error && !warning;
  const isDone = (row) => worked?.[row] && fields.every((child) => isSound(stateOf(row, child)));
  const doneIds = () => list.fields.filter((_, row) => folds && isDone(row)).map(({ id }) => id);
  const [folded, setFolded] = useState(() => (list.fields.length > 1 ? doneIds() : []));
  const unfold = (row) => setFolded((ids) => ids.filter((id) => id !== list.fields[row]?.id));
  useEffect(() => form.places.addGroup(key, unfold));

  const add = () => {
    const row = list.fields.length;
    const last = form.read().values[key].at(-1);
    const start = { ...unitsIn(fields, last), ...startingAnswers(fields, { ...context(), last }) };
    setFolded(doneIds());
    list.append(blankAnswers(fields, start), { shouldFocus: false });
    form.rowsChanged(key);
    const first = fields.find(
      (child) => isInput(child) && stateOf(row, child).shown && isBlank(start[child.key]),
    );
    if (first) form.places.show(`${key}.${row}.${first.key}`);
  };
  const remove = async (row) => {
    const title = t('fill_remove_row_title', { label: rowTitle(field, row) });
    const question = { title, message: t('fill_remove_row_message'), action: t('remove') };
    if (worked?.[row] && !(await confirm(question))) return;
    list.remove(row);
    form.rowsChanged(key);
  };

  return (
    <View style={styles.group}>
      <SectionHeading
        frame={{ ...frame, label: frame.required ? `${frame.label} *` : frame.label }}
      />
      {list.fields.map(({ id }, row) => (
        <GroupRow
          key={id}
          {...{ form, field, row, look }}
          folded={folded.includes(id)}
          onFold={folds && (() => setFolded(toggled(folded, id)))}
          onRemove={() => remove(row)}
        />
      ))}
      <FieldNote error={frame.error} warning={frame.warning} />
      {list.fields.length < LIMITS.rows && (
        <Button
          kind='quiet'
          icon='plus'
          label={
            field.itemLabel
              ? t('fill_add_named', { label: rowTitle(field, list.fields.length) })
              : t('fill_add_to', { label: field.label })
          }
          onPress={add}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ group: { gap: theme.space.md } });

export default GroupAnswer;
