import { memo, useMemo } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme.js';
import FormField from './FormField.js';
import GroupAnswer from './GroupAnswer.js';

/**
 * A form's fields, for a `form` from `useAnswers`. `compact` leaves out the help texts. `kept` is a
 * Set of the keys whose answers were carried over. `sharedArea` stands in for the treated area of a
 * form that covers several assets.
 */
const FormFields = ({ form, compact, kept, sharedArea }) => {
  const { isSubmitted: tried } = useFormState({ control: form.control });
  const look = useMemo(() => ({ compact, tried, sharedArea }), [compact, tried, sharedArea]);
  return (
    <View style={compact ? styles.compact : styles.fields}>
      {form.fields.map((field) => (
        <FormField
          key={field.key}
          {...{ form, field, look }}
          siblings={form.fields}
          kept={kept?.has(field.key)}
          as={field.type === 'group' ? GroupAnswer : undefined}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: theme.space.lg },
  compact: { gap: theme.space.sm },
});

export default memo(FormFields);
