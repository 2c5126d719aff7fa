import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncCounts } from '../../hooks/useSync.js';
import { useSyncItems } from '../../hooks/useSyncItems.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import EmptyState from '../EmptyState.js';
import List from '../List.js';
import ListBand from '../ListBand.js';
import Sheet from '../Sheet.js';
import SyncCard from './SyncCard.js';
import SyncChoices from './SyncChoices.js';
import SyncItem from './SyncItem.js';

const PAGE = 40;
// From this many of a kind, they can be dealt with all at once.
const MANY = 3;

const renderItem = ({ item }) => (
  <>
    {item.heads > 0 && (
      <ListBand title={`${t(`sync_kind_${item.kind}`)} (${formatNumber(item.heads)})`} />
    )}
    {item.heads >= MANY && item.kind !== 'pending' && (
      <View style={styles.all}>
        <SyncChoices kind={item.kind} count={item.heads} mayPutBack={item.mayPutBack} />
      </View>
    )}
    <SyncItem item={item} />
  </>
);

/** Lists exactly what has not reached the server, and each edit that lost or was refused. */
const SyncSheet = ({ onClose }) => {
  const [limit, setLimit] = useState(PAGE);
  const [items, counts] = [useSyncItems(limit), useSyncCounts()];
  const rows = items?.map((item, i) => ({
    ...item,
    heads: items[i - 1]?.kind === item.kind ? 0 : counts?.[item.kind],
  }));
  return (
    <Sheet tall title={t('sync_title')} onClose={onClose}>
      <List
        data={rows}
        renderItem={renderItem}
        ListHeaderComponent={<SyncCard style={styles.card} />}
        empty={<EmptyState message={t('sync_nothing_waiting')} />}
        onEndReached={() => items.length === limit && setLimit(limit + PAGE)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  card: { margin: theme.space.lg },
  all: {
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
    paddingBottom: theme.space.sm,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
});

export default SyncSheet;
