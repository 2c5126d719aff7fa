import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { mergeWeather, WEATHER_FIGURES } from '../../../../rules/records/weather.js';
import Banner from '../../../components/Banner.js';
import Bound from '../../../components/Bound.js';
import ButtonRow from '../../../components/ButtonRow.js';
import DateField from '../../../components/DateField.js';
import LocationField from '../../../components/fields/LocationField.js';
import Icon from '../../../components/Icon.js';
import NumberField from '../../../components/NumberField.js';
import Text from '../../../components/Text.js';
import Touchable from '../../../components/Touchable.js';
import { useLocalQuery } from '../../../hooks/useWorkspace.js';
import { describePosition, describeWeather } from '../../../i18n/answers.js';
import { formatDateTime } from '../../../i18n/format.js';
import { t } from '../../../i18n/i18n.js';
import { weatherFor } from '../../../models/sensors.js';
import theme from '../../../themes/theme.js';
import { inputOf, typedUnit } from './details.js';
import useGpsPosition from './useGpsPosition.js';

const NO_POSITION = { waiting: 'fill_waiting_gps', denied: 'fill_location_off' };

const Line = ({ icon, text }) => (
  <View style={styles.line}>
    <Icon name={icon} size={20} color='muted' />
    <Text variant='small' style={styles.fill}>
      {text}
    </Text>
  </View>
);

/** The time, position and weather that a record captures by itself, folded away until wanted. */
const Circumstances = ({ form: { details, unitSystem }, opened: { input, stored, editing } }) => {
  const { control, getValues } = details;
  const [unfolded, setUnfolded] = useState(false);
  const open = Boolean(useFormState({ control, name: 'weather' }).errors.weather) || unfolded;
  const [assetIds, capturedAt] = useWatch({ control, name: ['assetIds', 'capturedAt', 'weather'] });

  const { field: position } = useController({ control, name: 'position' });
  // A draft reopened in the office must not move there.
  const [placed, setPlaced] = useState(Boolean(stored) || input.lat !== undefined);
  const status = useGpsPosition(details, !placed);
  const place = (location) => {
    setPlaced(true);
    position.onChange(location);
  };

  // Several assets are each read on Submit. A submitted record's weather is never read again.
  const sensedOn = assetIds.length === 1 && !editing ? assetIds[0] : null;
  const { data: sensed } = useLocalQuery(
    ['weatherFor', sensedOn, capturedAt],
    ['sensors', 'sensorReadings'],
    (db) => sensedOn && weatherFor(db, sensedOn, capturedAt),
  );
  const weather = mergeWeather(sensed, inputOf(getValues(), input, unitSystem).weather);
  const toType = Object.entries(WEATHER_FIGURES).filter(
    ([name]) => !Number.isFinite(sensed?.[name]),
  );

  return (
    <View style={styles.all}>
      <Touchable aria-expanded={open} style={styles.summary} onPress={() => setUnfolded(!open)}>
        <View style={styles.line}>
          <Text variant='strong' style={styles.fill}>
            {t('fill_circumstances')}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        </View>
        {!open && (
          <>
            <Line icon='clock-outline' text={formatDateTime(capturedAt)} />
            <Line
              icon='map-marker-outline'
              text={
                position.value
                  ? describePosition(position.value, unitSystem)
                  : t(NO_POSITION[status] ?? 'fill_no_position')
              }
            />
            <Line
              icon='weather-partly-cloudy'
              text={describeWeather(weather, unitSystem) || t('fill_no_weather')}
            />
          </>
        )}
      </Touchable>
      {open && (
        <>
          <Bound
            withTime
            as={DateField}
            control={control}
            name='capturedAt'
            label={t('record_time')}
            clearable={false}
          />
          <LocationField
            label={t('record_position')}
            value={position.value}
            assetId={assetIds[0]}
            onChange={place}
          />
          {sensed && (
            <Banner
              icon='access-point'
              message={t('fill_weather_sensed', {
                source: sensed.source,
                weather: describeWeather(sensed, unitSystem),
              })}
            />
          )}
          <ButtonRow>
            {toType.map(([name, figure]) => (
              <Bound
                key={name}
                as={NumberField}
                control={control}
                name={`weather.${name}`}
                label={t(`fill_weather_${name}`)}
                unit={typedUnit(figure, unitSystem)}
                signed={figure.min < 0}
              />
            ))}
          </ButtonRow>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  all: { gap: theme.space.lg },
  summary: {
    gap: 6,
    padding: theme.space.md,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.tint,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  fill: { flex: 1 },
});

export default Circumstances;
