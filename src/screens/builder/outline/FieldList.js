import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeList, moved } from '../../../../rules/forms/building/edits.js';
import Button from '../../../components/Button.js';
import { sentence, titleOf } from '../../../i18n/formSentences.js';
import theme from '../../../themes/theme.js';
import SortableList from '../SortableList.js';
import { describeCalculation, describeFault, rulesOf } from '../words.js';
import FieldRow from './FieldRow.js';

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
    const rowOf = (field) => {
      const { key, formula } = field;
      const fault = faults.find((one) => one.key === key);
      return {
        id: key,
        field,
        rules: [
          ...(formula ? [describeCalculation(formula, labelOf)] : []),
          ...rulesOf(field, fieldOf),
        ],
        fault: fault && describeFault(fault),
        movingAmong: reordering && items.length,
        onOpen,
        onMenu,
        children: field.fields && (
          <View style={styles.group}>
            {listOf(field.fields, key)}
            <Button
              kind='text'
              icon='plus'
              label={sentence('builder_add_to', { label: titleOf(field) })}
              onPress={() => onAdd({ groupKey: key })}
              style={styles.add}
            />
          </View>
        ),
      };
    };
    return <SortableList rows={items.map(rowOf)} Row={FieldRow} {...{ onReorder, scrollRef }} />;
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
