import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import { withGaps } from '../../../rules/weather/days.js';
import EmptyState from '../../components/EmptyState.js';
import ListPage from '../../components/ListPage.js';
import { useMe } from '../../hooks/useMembers.js';
import { useDays, useGdd, useStations } from '../../hooks/useWeather.js';
import { formatMonthYear } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import BandedList from '../work/BandedList.js';
import DayRow from './DayRow.js';
import DaySheet from './DaySheet.js';
import EntryButtons from './EntryButtons.js';
import GapRow from './GapRow.js';
import StationField from './StationField.js';

/** A station's daily temperatures, which managers type or import, and the days that it lacks. */
const WeatherScreen = ({ navigation, route }) => {
  const stations = useStations();
  const [chosen, setChosen] = useState(route.params?.stationId);
  const stationId = chosen ?? stations?.[0] ?? null;
  const editable = isManager(useMe()) && stationId !== null;
  const days = useDays(stationId);
  const gdd = useGdd({ stationId, from: route.params?.from });
  const rows = useMemo(() => (days?.length ? gdd && withGaps(days, gdd) : days), [days, gdd]);
  const [editing, setEditing] = useState(null);
  const edit = (day) => (editable ? () => setEditing(day) : undefined);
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
      <BandedList
        data={stations && rows}
        bandOf={({ date }) => formatMonthYear(date)}
        ListHeaderComponent={
          stations?.length > 0 ? (
            <View style={styles.station}>
              <StationField stations={stations} value={stationId} onChange={setChosen} />
            </View>
          ) : null
        }
        empty={<EmptyState icon='weather-partly-cloudy' {...empty} />}
        renderItem={({ item }) =>
          item.missing ? (
            <GapRow gap={item} onPress={edit({ date: item.date })} />
          ) : (
            <DayRow day={item} limits={gdd} onPress={edit(item)} />
          )
        }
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
