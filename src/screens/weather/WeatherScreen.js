import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dailyGdd } from '../../../rules/gdd.js';
import { isManager } from '../../../rules/roles.js';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import ListPage from '../../components/ListPage.js';
import ListRow from '../../components/ListRow.js';
import SyncBadge from '../../components/SyncBadge.js';
import { useMe, useUnitSystem } from '../../hooks/useMembers.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { useDays, useGddSettings, useStations } from '../../hooks/useWeather.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { formatCelsius, formatGdd } from '../../i18n/measures.js';
import theme from '../../themes/theme.js';
import DaySheet from './DaySheet.js';
import EntryButtons from './EntryButtons.js';
import StationField from './StationField.js';

/** A station's daily temperatures, which managers type or import. */
const WeatherScreen = ({ navigation, route }) => {
  const [stations, settings, unitSystem] = [useStations(), useGddSettings(), useUnitSystem()];
  const [chosen, setChosen] = useState(route.params?.stationId);
  const stationId = chosen ?? stations?.[0] ?? null;
  const editable = isManager(useMe()) && stationId !== null;
  const days = useDays(stationId);
  const unsynced = useUnsynced('dailyWeather');
  const [editing, setEditing] = useState(null);
  const openSettings = () => navigation.navigate('GddSettings');
  const empty = stationId
    ? { message: t('weather_empty') }
    : {
        message: t('weather_no_stations'),
        action: { label: t('weather_name_station'), onPress: openSettings },
      };
  return (
    <ListPage
      title={t('weather_title')}
      action={{ label: t('gdd_settings_short'), onPress: openSettings }}
      footer={
        editable && (
          <EntryButtons
            target={{ stationId }}
            label={t('weather_add_day')}
            onPress={() => setEditing({})}
          />
        )
      }
    >
      {stations?.length > 0 && (
        <View style={styles.station}>
          <StationField stations={stations} value={stationId} onChange={setChosen} />
        </View>
      )}
      <List
        data={stations && settings && days}
        empty={<EmptyState icon='weather-partly-cloudy' {...empty} />}
        renderItem={({ item }) => (
          <ListRow
            title={formatDate(item.date)}
            detail={t('weather_range', {
              max: formatCelsius(item.tMaxC, unitSystem),
              min: formatCelsius(item.tMinC, unitSystem),
            })}
            figure={formatGdd(dailyGdd(item, settings), unitSystem)}
            onPress={editable ? () => setEditing(item) : undefined}
          >
            <SyncBadge state={unsynced?.get(item.id)} />
          </ListRow>
        )}
      />
      {editing && (
        <DaySheet
          stationId={stationId}
          day={editing}
          days={days ?? []}
          onClose={() => setEditing(null)}
        />
      )}
    </ListPage>
  );
};

const styles = StyleSheet.create({ station: { padding: theme.space.lg } });

export default WeatherScreen;
