import IconButton from '../../../components/IconButton.js';
import Text from '../../../components/Text.js';
import { sentence } from '../../../i18n/formSentences.js';
import HandleRow from '../HandleRow.js';

/** One of a field's choices, to reword, move or remove. */
const ChoiceRow = ({ label, onRename, onRemove, ...row }) => (
  <HandleRow
    {...row}
    label={label}
    onPress={() => onRename(label)}
    trailing={
      <IconButton
        icon='close'
        color='muted'
        label={sentence('builder_remove_named', { label })}
        onPress={() => onRemove(label)}
      />
    }
  >
    <Text>{label}</Text>
  </HandleRow>
);

export default ChoiceRow;
