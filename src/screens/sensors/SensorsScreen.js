import { useState } from 'react';
import { isManager } from '../../../rules/roles.js';
import { dotted } from '../../components/assetLook.js';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import ListPage from '../../components/ListPage.js';
import ListRow from '../../components/ListRow.js';
import SyncBadge from '../../components/SyncBadge.js';
import Text from '../../components/Text.js';
import { useMe } from '../../hooks/useMembers.js';
import { useSensors } from '../../hooks/useSensors.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { formatDateTime, formatQuantity } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { metricName } from '../../i18n/measures.js';
import SensorSheet from './SensorSheet.js';

const SensorsScreen = ({ navigation }) => {
  const manager = isManager(useMe());
  const unsynced = useUnsynced('sensors');
  const [adding, setAdding] = useState(false);
  return (
    <ListPage
      title={t('sensor_list')}
      add={manager && { label: t('sensor_add'), onPress: () => setAdding(true) }}
    >
      <List
        data={useSensors()}
        empty={
          <EmptyState
            icon='access-point'
            message={t(manager ? 'sensor_empty' : 'sensor_empty_worker')}
          />
        }
        renderItem={({ item: { id, name, assetName, metric, unit, latest } }) => (
          <ListRow
            icon='access-point'
            title={name}
            detail={dotted(metricName(metric), assetName)}
            figure={formatQuantity(latest?.value, unit)}
            onPress={() => navigation.navigate('SensorDetail', { sensorId: id })}
          >
            <Text variant='small' color='muted'>
              {latest ? formatDateTime(latest.at) : t('sensor_no_reading')}
            </Text>
            <SyncBadge state={unsynced?.get(id)} />
          </ListRow>
        )}
      />
      {adding && <SensorSheet onClose={() => setAdding(false)} />}
    </ListPage>
  );
};

export default SensorsScreen;
