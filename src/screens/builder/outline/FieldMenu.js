import {
  duplicateField,
  rehomeField,
  removeField,
} from '../../../../rules/forms/building/edits.js';
import { groupOf } from '../../../../rules/forms/fields.js';
import { ROW_TYPES } from '../../../../rules/forms/schema.js';
import ActionSheet from '../../../components/ActionSheet.js';
import { sentence, titleOf } from '../../../i18n/formSentences.js';
import { t } from '../../../i18n/i18n.js';
import { useDraft } from '../useDraft.js';

/** What can be done to a field as a whole. */
const FieldMenu = ({ fieldKey: key, onAdd, onClose }) => {
  const { fields, fieldOf, editFields } = useDraft();
  const field = fieldOf(key);
  if (!field) return null;
  const home = groupOf(fields, key);
  const label = titleOf(field);
  const act = (edit, detail) => () => editFields((all) => edit(all, key, detail));
  const otherGroups = ROW_TYPES.includes(field.type)
    ? fields.filter((other) => other.fields && other !== home)
    : [];
  const actions = [
    {
      icon: 'plus',
      title: t('builder_add_below'),
      onPress: () => onAdd({ groupKey: home?.key, afterKey: key }),
    },
    {
      icon: 'content-copy',
      title: t('builder_duplicate'),
      onPress: act(duplicateField, sentence('builder_copy_of', { label })),
    },
    ...otherGroups.map((group) => ({
      id: group.key,
      icon: 'location-enter',
      title: sentence('builder_move_into', { label: titleOf(group) }),
      onPress: act(rehomeField, group.key),
    })),
    home && {
      icon: 'location-exit',
      title: sentence('builder_move_out', { label: titleOf(home) }),
      onPress: act(rehomeField),
    },
    { icon: 'trash-can-outline', title: t('remove'), onPress: act(removeField) },
  ];
  return <ActionSheet title={label} actions={actions} onClose={onClose} />;
};

export default FieldMenu;
