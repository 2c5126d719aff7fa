import moment from 'moment';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { startingAnswers } from '../../../rules/forms/defaults.js';
import { LIMITS } from '../../../rules/forms/schema.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { rowTitle } from '../../i18n/answers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import Button from '../Button.js';
import FieldNote from '../FieldNote.js';
import IconButton from '../IconButton.js';
import { confirm } from '../notices.js';
import Text from '../Text.js';
import FormField from './FormField.js';
import { blankAnswers, nameOf } from './names.js';
import SectionHeading from './SectionHeading.js';

/** A repeating group: a box of fields for each row. `worked` says which rows hold an answer. */
const GroupAnswer = ({ form, field, look, frame, worked }) => {
  const { memberId, now } = useWorkspace();
  const { key } = field;
  const list = useFieldArray({ control: form.control, name: nameOf(key) });

  const add = () => {
    const last = form.read().values[key].at(-1);
    const context = { now: now(), utcOffsetMin: moment().utcOffset(), memberId, last };
    list.append(blankAnswers(field.fields, startingAnswers(field.fields, context)), {
      shouldFocus: false,
    });
    form.rowsChanged(key);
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
        <View key={id} role='group' aria-label={rowTitle(field, row)} style={styles.row}>
          <View style={styles.top}>
            <Text variant='strong' style={styles.title}>
              {rowTitle(field, row)}
            </Text>
            <IconButton
              icon='delete-outline'
              color='muted'
              label={t('fill_remove_named', { label: rowTitle(field, row) })}
              onPress={() => remove(row)}
            />
          </View>
          <View style={styles.fields}>
            {field.fields.map((child) => (
              <FormField
                key={child.key}
                {...{ form, look }}
                field={child}
                siblings={field.fields}
                prefix={`${key}.${row}.`}
              />
            ))}
          </View>
        </View>
      ))}
      <FieldNote error={frame.error} warning={frame.warning} />
      {list.fields.length < LIMITS.rows && (
        <Button
          kind='quiet'
          icon='plus'
          label={t('fill_add_named', { label: rowTitle(field, list.fields.length) })}
          onPress={add}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: theme.space.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.band,
    borderRadius: theme.radius,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.space.md,
    backgroundColor: theme.colors.tint,
  },
  title: { flex: 1 },
  fields: { gap: theme.space.md, padding: theme.space.md },
});

export default GroupAnswer;
