import { StyleSheet, View } from 'react-native';
import { titleOf } from '../../../i18n/formSentences.js';
import FieldNote from '../../../components/FieldNote.js';
import Icon from '../../../components/Icon.js';
import Text from '../../../components/Text.js';
import Touchable from '../../../components/Touchable.js';
import theme from '../../../themes/theme.js';
import { describeCalculation, describeFault, rulesOf, summaryOf } from '../words.js';

/** A field in the outline: its label, its settings, its rules as sentences, and any fault. */
const FieldRow = ({ field, fault, fieldOf, labelOf, handle, onPress, children }) => {
  const calculation = field.formula ? [describeCalculation(field.formula, labelOf)] : [];
  return (
    <View style={[styles.row, field.type === 'section' && styles.section]}>
      {handle}
      <Touchable style={styles.body} onPress={onPress}>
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
      </Touchable>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  section: { backgroundColor: theme.colors.tint },
  body: { flex: 1, gap: 2, paddingVertical: 10 },
  rule: { flexDirection: 'row', gap: theme.space.xs },
  words: { flex: 1 },
});

export default FieldRow;
