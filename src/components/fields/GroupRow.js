import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { rowTitle } from '../../i18n/answers.js';
import { t } from '../../i18n/i18n.js';
import { describeRow } from '../../i18n/summaries.js';
import theme from '../../themes/theme.js';
import FieldNote from '../FieldNote.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import FieldGrid from './FieldGrid.js';

// What a folded row holds, and anything in it that needs a look.
const Digest = ({ form, fields, prefix }) => {
  const stateOf = ({ key }) => form.fill.stateOf(prefix + key);
  const summary = useSyncExternalStore(form.watch, () =>
    describeRow(fields, (field) => stateOf(field).value),
  );
  const labels = useSyncExternalStore(form.watch, () =>
    fields
      .filter((field) => stateOf(field).error || stateOf(field).warning)
      .map(({ label }) => label)
      .join(', '),
  );
  return (
    <>
      {Boolean(summary) && <Text variant='small'>{summary}</Text>}
      <FieldNote warning={labels && t('fill_row_check', { labels })} />
    </>
  );
};

/** One row of a repeating group. With `onFold` its title folds it to a summary, and opens it again. */
const GroupRow = ({ form, field, row, look, folded, onFold, onRemove }) => {
  const { fields } = field;
  const title = rowTitle(field, row);
  const prefix = `${field.key}.${row}.`;
  const Top = onFold ? Touchable : View;
  return (
    <View role='group' aria-label={title} style={styles.row}>
      <View style={styles.top}>
        <Top style={styles.title} {...(onFold && { 'aria-expanded': !folded, onPress: onFold })}>
          {onFold && <Icon name={folded ? 'chevron-right' : 'chevron-down'} />}
          <View style={styles.words}>
            <Text variant='strong'>{title}</Text>
            {folded && <Digest {...{ form, fields, prefix }} />}
          </View>
        </Top>
        <IconButton
          icon='delete-outline'
          color='muted'
          label={t('fill_remove_named', { label: title })}
          onPress={onRemove}
        />
      </View>
      {!folded && (
        <View style={styles.fields}>
          <FieldGrid {...{ form, fields, look, prefix }} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.band,
    borderRadius: theme.radius,
  },
  top: { flexDirection: 'row', alignItems: 'center', backgroundColor: theme.colors.tint },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingVertical: theme.space.sm,
    paddingLeft: theme.space.md,
  },
  words: { flex: 1 },
  fields: { padding: theme.space.md },
});

export default GroupRow;
