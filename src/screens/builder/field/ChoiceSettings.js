import { useState } from 'react';
import { moved, renameOption, withOptions } from '../../../../rules/forms/building/edits.js';
import Button from '../../../components/Button.js';
import IconButton from '../../../components/IconButton.js';
import Section from '../../../components/Section.js';
import Text from '../../../components/Text.js';
import Toggle from '../../../components/Toggle.js';
import { sentence } from '../../../i18n/formSentences.js';
import { t } from '../../../i18n/i18n.js';
import HandleRow from '../HandleRow.js';
import MoveButtons from '../MoveButtons.js';
import SortableList from '../SortableList.js';
import { useDraft } from '../useDraft.js';
import ChoiceEntry from './ChoiceEntry.js';
import RenameChoiceSheet from './RenameChoiceSheet.js';

const PAGE = 30;

/** A choice field's options: add, paste, reword, reorder and remove. */
const ChoiceSettings = ({ field, set, scrollRef }) => {
  const { editField, editFields } = useDraft();
  const [shown, setShown] = useState(PAGE);
  const [reordering, setReordering] = useState(false);
  const [renaming, setRenaming] = useState(null);
  const options = [...new Set(field.options)];
  const items = options.slice(0, shown);
  const change = (edit) => editField(field.key, (now) => withOptions(now, edit(options)));
  const onReorder = (from, to) => change((list) => moved(list, from, to));

  const renderItem = (label, handle, index) => (
    <HandleRow
      handle={handle}
      onPress={() => setRenaming(label)}
      trailing={
        reordering ? (
          <MoveButtons {...{ label, index, onReorder }} count={items.length} />
        ) : (
          <IconButton
            icon='close'
            color='muted'
            label={sentence('builder_remove_named', { label })}
            onPress={() => change((list) => list.filter((option) => option !== label))}
          />
        )
      }
    >
      <Text>{label}</Text>
    </HandleRow>
  );

  return (
    <Section
      title={t('setting_options')}
      action={
        options.length > 1 && {
          label: t(reordering ? 'done' : 'builder_reorder'),
          onPress: () => setReordering(!reordering),
        }
      }
    >
      <SortableList {...{ items, renderItem, onReorder, scrollRef }} keyOf={String} />
      {options.length > shown && (
        <Button
          kind='text'
          label={t('builder_show_more', { count: options.length - shown })}
          onPress={() => setShown(shown + PAGE * 3)}
        />
      )}
      <ChoiceEntry existing={options} onAdd={(added) => change((list) => [...list, ...added])} />
      <Toggle
        label={t('builder_several')}
        value={field.type === 'multiChoice'}
        onChange={(on) => set({ type: on ? 'multiChoice' : 'singleChoice', default: null })}
      />
      {renaming !== null && (
        <RenameChoiceSheet
          option={renaming}
          options={options}
          onRename={(to) => editFields((all) => renameOption(all, field.key, renaming, to))}
          onClose={() => setRenaming(null)}
        />
      )}
    </Section>
  );
};

export default ChoiceSettings;
