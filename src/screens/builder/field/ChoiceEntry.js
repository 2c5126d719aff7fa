import { useEffect, useRef, useState } from 'react';
import { readChoices } from '../../../../rules/forms/building/pastedChoices.js';
import { LIMITS } from '../../../../rules/forms/schema.js';
import Button from '../../../components/Button.js';
import TextField from '../../../components/TextField.js';
import { sentence } from '../../../i18n/formSentences.js';
import { t } from '../../../i18n/i18n.js';

const PREVIEWED = 12;

const noteOn = (text, choices, existing) => {
  if (choices.some((choice) => choice.length > LIMITS.label)) {
    return { error: t('builder_choice_too_long', LIMITS) };
  }
  if (existing.length + choices.length > LIMITS.options) {
    return { error: t('builder_too_many_choices', LIMITS) };
  }
  if (!choices.length)
    return { hint: t(text.trim() ? 'builder_choices_known' : 'builder_choices_hint') };
  const shown = [...choices.slice(0, PREVIEWED), ...(choices.length > PREVIEWED ? ['…'] : [])];
  return { hint: sentence('builder_choices_read', { choices: shown.join(' · ') }) };
};

/** A box for typing or pasting choices. What is still in it when its page closes is added too. */
const ChoiceEntry = ({ existing, onAdd }) => {
  const [text, setText] = useState('');
  const choices = readChoices(text, existing);
  const note = noteOn(text, choices, existing);
  const ready = choices.length > 0 && !note.error;
  const leftover = useRef(null);
  useEffect(() => {
    leftover.current = ready ? () => onAdd(choices) : null;
  });
  useEffect(() => () => leftover.current?.(), []);
  return (
    <>
      <TextField
        multiline
        label={t('builder_new_choices')}
        value={text}
        onChange={setText}
        {...note}
      />
      {ready && (
        <Button
          kind='quiet'
          icon='plus'
          label={t('builder_add_choices', { count: choices.length })}
          onPress={() => {
            setText('');
            onAdd(choices);
          }}
        />
      )}
    </>
  );
};

export default ChoiceEntry;
