import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import SyncBadge from '../../components/SyncBadge.js';
import Text from '../../components/Text.js';
import { usePinRecords } from '../../hooks/useMapData.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

const [FIRST, MORE] = [2, 20];

/** The records behind a tapped pin, newest first. */
const PinRecords = ({ pin, titled }) => {
  const { navigate } = useNavigation();
  const [limit, setLimit] = useState(FIRST);
  const records = usePinRecords(pin, limit);
  const unsynced = useUnsynced('records');
  return (
    <View>
      {titled && (
        <Text variant='small' color='muted'>
          {t('map_pin_records', { count: pin.count })}
        </Text>
      )}
      {records?.map(({ id, name, capturedAt }) => (
        <ListRow
          key={id}
          flush
          chevron
          icon='map-marker'
          iconColor='action'
          title={name}
          detail={formatDateTime(capturedAt)}
          onPress={() => navigate('RecordDetail', { recordId: id })}
        >
          <SyncBadge state={unsynced?.get(id)} />
        </ListRow>
      ))}
      {pin.count > limit && (
        <Button kind='text' label={t('map_pin_older')} onPress={() => setLimit(limit + MORE)} />
      )}
    </View>
  );
};

export default PinRecords;
