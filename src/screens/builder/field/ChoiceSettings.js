import { useState } from 'react';
import { moved, renameOption, withOptions } from '../../../../rules/forms/building/edits.js';
import Button from '../../../components/Button.js';
import Section from '../../../components/Section.js';
import Toggle from '../../../components/Toggle.js';
import { t } from '../../../i18n/i18n.js';
import SortableList from '../SortableList.js';
import { useDraft } from '../useDraft.js';
import ChoiceEntry from './ChoiceEntry.js';
import ChoiceRow from './ChoiceRow.js';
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

  const onRemove = (label) => change((list) => list.filter((option) => option !== label));
  const rows = items.map((label) => ({
    id: label,
    label,
    movingAmong: reordering && items.length,
    onRename: setRenaming,
    onRemove,
  }));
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
      <SortableList Row={ChoiceRow} {...{ rows, onReorder, scrollRef }} />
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
