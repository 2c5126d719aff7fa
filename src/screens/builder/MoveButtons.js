import IconButton from '../../components/IconButton.js';
import { sentence } from '../../i18n/formSentences.js';

/** Up and down buttons for the row called `label`, at `index` among `count`. */
const MoveButtons = ({ label, index, count, onReorder }) => (
  <>
    <IconButton
      icon='arrow-up'
      label={sentence('builder_move_up', { label })}
      disabled={index === 0}
      onPress={() => onReorder(index, index - 1)}
    />
    <IconButton
      icon='arrow-down'
      label={sentence('builder_move_down', { label })}
      disabled={index === count - 1}
      onPress={() => onReorder(index, index + 1)}
    />
  </>
);

export default MoveButtons;
