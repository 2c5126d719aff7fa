import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeList, moved } from '../../../../rules/forms/building/edits.js';
import Button from '../../../components/Button.js';
import IconButton from '../../../components/IconButton.js';
import { sentence, titleOf } from '../../../i18n/formSentences.js';
import theme from '../../../themes/theme.js';
import MoveButtons from '../MoveButtons.js';
import SortableList from '../SortableList.js';
import FieldRow from './FieldRow.js';

const keyOf = ({ key }) => key;

/** A template's fields, each group with its own inside it, to open and reorder. */
const FieldList = ({
  fields,
  faults,
  fieldOf,
  labelOf,
  scrollRef,
  reordering,
  editFields,
  onOpen,
  onMenu,
  onAdd,
}) => {
  const listOf = (items, groupKey) => {
    const onReorder = (from, to) =>
      editFields((all) => changeList(all, groupKey, (list) => moved(list, from, to)));
    const renderItem = (field, handle, index) => {
      const label = titleOf(field);
      const fault = faults.find(({ key }) => key === field.key);
      return (
        <>
          <FieldRow
            {...{ field, fault, fieldOf, labelOf, handle }}
            onPress={() => onOpen(field.key)}
          >
            {reordering ? (
              <MoveButtons {...{ label, index, onReorder }} count={items.length} />
            ) : (
              <IconButton
                icon='dots-vertical'
                label={sentence('builder_options_for', { label })}
                onPress={() => onMenu(field.key)}
              />
            )}
          </FieldRow>
          {field.fields && (
            <View style={styles.group}>
              {listOf(field.fields, field.key)}
              <Button
                kind='text'
                icon='plus'
                label={sentence('builder_add_to', { label })}
                onPress={() => onAdd({ groupKey: field.key })}
                style={styles.add}
              />
            </View>
          )}
        </>
      );
    };
    return <SortableList {...{ items, keyOf, renderItem, onReorder, scrollRef }} />;
  };
  return <View style={styles.list}>{listOf(fields)}</View>;
};

const styles = StyleSheet.create({
  list: { marginHorizontal: -theme.space.lg, borderTopWidth: 1, borderColor: theme.colors.divider },
  group: {
    marginLeft: theme.space.lg,
    borderLeftWidth: 4,
    borderBottomWidth: 1,
    borderLeftColor: theme.colors.band,
    borderBottomColor: theme.colors.divider,
  },
  add: { alignSelf: 'flex-start' },
});

export default memo(FieldList);
