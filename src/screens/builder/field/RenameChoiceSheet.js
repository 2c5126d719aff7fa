import { useState } from 'react';
import { LIMITS } from '../../../../rules/forms/schema.js';
import Button from '../../../components/Button.js';
import Sheet from '../../../components/Sheet.js';
import TextField from '../../../components/TextField.js';
import { t } from '../../../i18n/i18n.js';

const RenameChoiceSheet = ({ option, options, onRename, onClose }) => {
  const [text, setText] = useState(option);
  const name = text.trim();
  const taken = name !== option && options.includes(name);
  const error = (!name && t('invalid_required')) || (taken && t('builder_choices_known'));
  const save = () => {
    if (error) return;
    onClose();
    if (name !== option) onRename(name);
  };
  return (
    <Sheet
      title={t('builder_reword')}
      onClose={onClose}
      footer={<Button label={t('save')} onPress={save} />}
    >
      <TextField
        autoFocus
        label={t('builder_choice')}
        hint={t('builder_reword_hint')}
        maxLength={LIMITS.label}
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={save}
      />
    </Sheet>
  );
};

export default RenameChoiceSheet;
