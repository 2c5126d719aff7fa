import { StyleSheet, View } from 'react-native';
import { isOpen } from '../../../rules/timers.js';
import Badge from '../../components/Badge.js';
import SyncBadge from '../../components/SyncBadge.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { today } from '../../hooks/useWeather.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

/** A work order's status and, while it is still to do, how pressing it is. */
const WorkBadges = ({ order }) => {
  const { id, status, priority, dueDate } = order;
  const late = dueDate < today();
  return (
    <View style={styles.badges}>
      <Badge tone={status === 'done' ? 'success' : 'info'} label={t(`work_status_${status}`)} />
      {isOpen(order) && priority === 'high' && (
        <Badge tone='warning' icon='flag' label={t('work_high_priority')} />
      )}
      {isOpen(order) && dueDate && (
        <Badge
          tone={late ? 'error' : 'info'}
          label={t(late ? 'work_overdue' : 'work_due', { date: formatDate(dueDate) })}
        />
      )}
      <SyncBadge state={useUnsynced('workOrders')?.get(id)} />
    </View>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.xs, marginTop: 2 },
});

export default WorkBadges;
