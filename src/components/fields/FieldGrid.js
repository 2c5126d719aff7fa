import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme.js';
import FormField from './FormField.js';

const NO_CONTROLS = {};

/**
 * Lays out the first `count` of some fields, short ones side by side where there is room. `prefix`
 * is the path of a group's row, and `controls` gives the control of a type that holds other fields.
 */
const FieldGrid = ({ form, fields, count, look, prefix, kept, controls = NO_CONTROLS }) => (
  <View style={[styles.grid, { rowGap: look.gap }]}>
    {fields.slice(0, count).map((field, index) => (
      <FormField
        key={field.key}
        {...{ form, field, index, look, prefix }}
        siblings={fields}
        kept={kept?.has(field.key)}
        as={controls[field.type]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.md },
});

export default FieldGrid;
