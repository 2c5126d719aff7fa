import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import SyncBadge from '../../components/SyncBadge.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

/** Marks a record that is a draft, or that the server lacks. */
const RecordBadges = ({ record: { id, status } }) => {
  const unsynced = useUnsynced('records')?.get(id);
  if (status !== 'draft' && !unsynced) return null;
  return (
    <View style={styles.badges}>
      {status === 'draft' && <Badge icon='pencil-outline' label={t('record_status_draft')} />}
      <SyncBadge state={unsynced} />
    </View>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.xs },
});

export default RecordBadges;
