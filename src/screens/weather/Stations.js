import { useState } from 'react';
import { View } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import { stationInput } from '../../../rules/workInputs.js';
import Bound from '../../components/Bound.js';
import Chips from '../../components/Chips.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useMe } from '../../hooks/useMembers.js';
import { useStationHolders, useStations } from '../../hooks/useWeather.js';
import { t } from '../../i18n/i18n.js';
import { setStation } from '../../services/weather.js';
import FormSheet from '../work/FormSheet.js';

/** Each farm with its weather station, which a manager can name. */
const Stations = () => {
  const manager = isManager(useMe());
  const farms = useStationHolders();
  const known = (useStations() ?? []).map((value) => ({ value, label: value }));
  const [editing, setEditing] = useState(null);
  return (
    <Section title={t('weather_stations')}>
      <View>
        {farms?.length === 0 && <Text color='muted'>{t('weather_no_farms')}</Text>}
        {farms?.map((farm) => (
          <ListRow
            key={farm.id}
            flush
            icon='barn'
            chevron={manager}
            title={farm.name}
            detail={farm.stationId ?? t('weather_no_station')}
            onPress={manager ? () => setEditing(farm) : undefined}
          />
        ))}
      </View>
      {editing && (
        <FormSheet
          title={editing.name}
          schema={stationInput}
          values={{ stationId: editing.stationId ?? '' }}
          save={(workspace, input) => setStation(workspace, { ...input, assetId: editing.id })}
          onClose={() => setEditing(null)}
        >
          {({ control }) => (
            <>
              <Bound
                control={control}
                name='stationId'
                label={t('weather_station')}
                hint={t('weather_station_hint')}
              />
              {known.length > 0 && (
                <Bound
                  as={Chips}
                  control={control}
                  name='stationId'
                  label={t('weather_known_stations')}
                  options={known}
                />
              )}
            </>
          )}
        </FormSheet>
      )}
    </Section>
  );
};

export default Stations;
