import { useState } from 'react';
import { readChoices } from '../../../../rules/forms/building/pastedChoices.js';
import Button from '../../../components/Button.js';
import Chips from '../../../components/Chips.js';
import SelectField from '../../../components/SelectField.js';
import TextField from '../../../components/TextField.js';
import { t } from '../../../i18n/i18n.js';

const MOST_CHIPS = 16;

/** The options that a test looks for: ticked from a choice field's own, or typed for a text field. */
const OptionChooser = ({ source, current = [], onChoose }) => {
  const options = source?.options?.map((value) => ({ value, label: value }));
  const [ticked, setTicked] = useState(
    current.filter((option) => source?.options?.includes(option)),
  );
  const [text, setText] = useState(current.join('\n'));
  const chosen = options ? ticked : readChoices(text);
  const Picker = options?.length > MOST_CHIPS ? SelectField : Chips;
  const label = t('builder_test_options');
  return (
    <>
      {options ? (
        <Picker multiple label={label} options={options} value={ticked} onChange={setTicked} />
      ) : (
        <TextField
          multiline
          label={label}
          hint={t('builder_choices_hint')}
          value={text}
          onChange={setText}
        />
      )}
      <Button label={t('builder_use')} disabled={!chosen.length} onPress={() => onChoose(chosen)} />
    </>
  );
};

export default OptionChooser;
