import { useState } from 'react';
import { isManager } from '../../../rules/roles.js';
import EmptyState from '../../components/EmptyState.js';
import ListPage from '../../components/ListPage.js';
import ListRow from '../../components/ListRow.js';
import Loading from '../../components/Loading.js';
import SyncBadge from '../../components/SyncBadge.js';
import { useMe } from '../../hooks/useMembers.js';
import useRemoval from '../../hooks/useRemoval.js';
import { useReadings } from '../../hooks/useSensors.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { formatDate, formatQuantity, formatTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import EntryButtons from '../weather/EntryButtons.js';
import BandedList from '../work/BandedList.js';
import ReadingSheet from './ReadingSheet.js';
import SensorCard from './SensorCard.js';
import SensorSheet from './SensorSheet.js';

const PAGE = 100;

const SensorDetailScreen = ({ navigation, route }) => {
  const { sensorId } = route.params;
  const manager = isManager(useMe());
  const sensor = useRow('sensors', sensorId);
  const [limit, setLimit] = useState(PAGE);
  const readings = useReadings(sensorId, limit);
  const unsynced = useUnsynced('sensorReadings');
  const remove = useRemoval('sensors');
  const [editing, setEditing] = useState(false);
  const [reading, setReading] = useState(null);
  if (!sensor) return <Loading />;
  const editable = manager && !sensor.deleted;
  const onDelete = async () => {
    const removed = await remove(sensorId, {
      title: sensor.name,
      message: t('sensor_delete_message'),
    });
    if (removed) navigation.goBack();
    return removed;
  };
  return (
    <ListPage
      title={sensor.name}
      action={editable && { label: t('edit'), onPress: () => setEditing(true) }}
      footer={
        editable && (
          <EntryButtons
            target={{ sensorId }}
            label={t('sensor_add_reading')}
            onPress={() => setReading({})}
          />
        )
      }
    >
      <BandedList
        data={readings}
        bandOf={({ at }) => formatDate(at)}
        ListHeaderComponent={<SensorCard sensor={sensor} latest={readings?.[0]} />}
        onEndReached={() => readings.length === limit && setLimit(limit * 2)}
        empty={
          <EmptyState
            icon='chart-line'
            message={t(editable ? 'sensor_readings_empty' : 'sensor_no_reading')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={formatTime(item.at)}
            figure={formatQuantity(item.value, sensor.unit, 3)}
            onPress={editable ? () => setReading(item) : undefined}
          >
            <SyncBadge state={unsynced?.get(item.id)} />
          </ListRow>
        )}
      />
      {editing && (
        <SensorSheet sensor={sensor} onDelete={onDelete} onClose={() => setEditing(false)} />
      )}
      {reading && (
        <ReadingSheet sensor={sensor} reading={reading} onClose={() => setReading(null)} />
      )}
    </ListPage>
  );
};

export default SensorDetailScreen;
