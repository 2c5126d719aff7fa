import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import { describeDifferences, describeItem, describeReason } from '../../i18n/syncItems.js';
import theme from '../../themes/theme.js';
import Detail from '../Detail.js';
import ListRow from '../ListRow.js';
import Text from '../Text.js';
import SyncChoices from './SyncChoices.js';

/** One row of the sync sheet: what it is, why it is listed, and what can be done about it. */
const SyncItem = ({ item }) => {
  const { title, detail } = describeItem(item);
  const reason = describeReason(item).join('\n');
  return (
    <ListRow title={title} detail={detail}>
      {Boolean(reason) && (
        <Text variant='small' color={item.kind === 'rejected' ? 'action' : 'text'}>
          {reason}
        </Text>
      )}
      {describeDifferences(item, useUnitSystem()).map(({ key, label, mine, theirs }) => (
        <View key={key} style={styles.difference}>
          <Detail label={label}>
            <Text variant='small'>{t('sync_yours', { value: mine || '–' })}</Text>
            {item.current && (
              <Text variant='small'>{t('sync_theirs', { value: theirs || '–' })}</Text>
            )}
          </Detail>
        </View>
      ))}
      {item.kind !== 'pending' && <SyncChoices kind={item.kind} item={item} title={title} />}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  difference: {
    marginTop: theme.space.xs,
    paddingLeft: theme.space.sm,
    borderLeftWidth: 3,
    borderColor: theme.colors.band,
  },
});

export default SyncItem;
