import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton.js';
import PickerField from '../../../components/PickerField.js';
import Text from '../../../components/Text.js';
import { describeFormula, sentence } from '../../../i18n/formSentences.js';
import { t } from '../../../i18n/i18n.js';
import theme from '../../../themes/theme.js';
import { useDraft } from '../useDraft.js';
import { OPERATION_ICONS } from './operationIcons.js';

/** One step of a formula: its operation and its term, either of which it may lack. */
const StepRow = ({ op, term, onOperation, onTerm, onRemove }) => {
  const { labelOf } = useDraft();
  const name = t(`builder_op_${op ?? 'start'}`);
  const text = term && describeFormula(term, labelOf, true);
  return (
    <View style={styles.row}>
      {op && term && (
        <IconButton
          icon={OPERATION_ICONS[op]}
          label={sentence('builder_change_operation', { label: name })}
          active
          onPress={onOperation}
          style={styles.operation}
        />
      )}
      <View style={styles.term}>
        {term ? (
          <PickerField
            label={name}
            text={text}
            icon={term.of && 'chevron-right'}
            onPress={onTerm}
          />
        ) : (
          <Text style={styles.plain}>{name}</Text>
        )}
      </View>
      {onRemove && (
        <IconButton
          icon='trash-can-outline'
          color='muted'
          label={sentence('builder_remove_named', { label: text ?? name })}
          onPress={onRemove}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.space.xs },
  operation: { minHeight: theme.control, marginRight: theme.space.xs },
  button: { minHeight: theme.control },
  term: { flex: 1 },
  plain: { paddingVertical: theme.space.lg },
});

export default StepRow;
