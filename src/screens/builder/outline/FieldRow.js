import { StyleSheet, View } from 'react-native';
import { titleOf } from '../../../i18n/formSentences.js';
import FieldNote from '../../../components/FieldNote.js';
import Icon from '../../../components/Icon.js';
import Text from '../../../components/Text.js';
import theme from '../../../themes/theme.js';
import HandleRow from '../HandleRow.js';
import { describeCalculation, describeFault, rulesOf, summaryOf } from '../words.js';

/** A field in the outline: its label, its settings, its rules as sentences, and any fault. */
const FieldRow = ({ field, fault, fieldOf, labelOf, handle, onPress, children }) => {
  const calculation = field.formula ? [describeCalculation(field.formula, labelOf)] : [];
  return (
    <HandleRow {...{ handle, onPress }} trailing={children} tinted={field.type === 'section'}>
      <Text variant='strong'>{titleOf(field)}</Text>
      <Text variant='small' color='muted'>
        {summaryOf(field)}
      </Text>
      {[...calculation, ...rulesOf(field, fieldOf)].map(({ place, icon, text }) => (
        <View key={place.join()} style={styles.rule}>
          <Icon name={icon} size={18} color='muted' />
          <Text variant='small' numberOfLines={3} style={styles.words}>
            {text}
          </Text>
        </View>
      ))}
      <FieldNote warning={fault && describeFault(fault)} />
    </HandleRow>
  );
};

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: theme.space.xs },
  words: { flex: 1 },
});

export default FieldRow;
