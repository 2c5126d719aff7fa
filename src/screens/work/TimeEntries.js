import { useState } from 'react';
import { View } from 'react-native';
import { timeEntries } from '../../../rules/tables/work.js';
import { isLong } from '../../../rules/timers.js';
import { dotted } from '../../components/assetLook.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import SyncBadge from '../../components/SyncBadge.js';
import Text from '../../components/Text.js';
import { useMe } from '../../hooks/useMembers.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { useTimeEntries } from '../../hooks/useWork.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { formatMinutes } from '../../i18n/measures.js';
import TimeEntrySheet from './TimeEntrySheet.js';

/** The time logged on a work order, with its total. A worker edits only their own. */
const TimeEntries = ({ order }) => {
  const me = useMe();
  const { now } = useWorkspace();
  const entries = useTimeEntries(order.id);
  const unsynced = useUnsynced('timeEntries');
  const [editing, setEditing] = useState(null);
  if (!entries) return null;
  const total = entries.reduce((sum, { minutes }) => sum + (minutes ?? 0), 0);
  return (
    <Section
      title={t('work_time')}
      action={{ label: t('work_add_time'), onPress: () => setEditing({}) }}
    >
      {entries.length ? (
        <Card>
          <Detail inline label={t('work_total')} value={formatMinutes(total)} />
        </Card>
      ) : (
        <Text color='muted'>{t('work_no_time')}</Text>
      )}
      <View>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            flush
            initials={entry.memberName}
            title={entry.memberName}
            detail={dotted(formatDateTime(entry.start), entry.equipmentName)}
            figure={entry.end ? formatMinutes(entry.minutes) : t('work_running')}
            onPress={timeEntries.canWrite(me, entry) ? () => setEditing(entry) : undefined}
          >
            {isLong(entry, now()) && <Badge tone='warning' icon='alert' label={t('work_long')} />}
            <SyncBadge state={unsynced?.get(entry.id)} />
          </ListRow>
        ))}
      </View>
      {editing && <TimeEntrySheet order={order} entry={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
};

export default TimeEntries;
