import { useWatch } from 'react-hook-form';
import { isWeatherMetric, WEATHER_METRICS } from '../../../rules/weather/metrics.js';
import AssetPicker from '../../components/AssetPicker.js';
import Bound from '../../components/Bound.js';
import Chips from '../../components/Chips.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import { worded } from '../work/options.js';

/** The unit that a new sensor of a weather metric starts with. */
export const usualUnit = (metric, unitSystem) =>
  WEATHER_METRICS[metric].units.at(unitSystem === 'metric' ? 0 : -1);

const SensorFields = ({ form: { control, setValue }, stored }) => {
  const unitSystem = useUnitSystem();
  const [metric, unit] = useWatch({ control, name: ['metric', 'unit'] });
  const weather = isWeatherMetric(metric);
  const choose = (chosen) => {
    const other = chosen === 'other';
    setValue('metric', other ? '' : chosen, { shouldDirty: true });
    setValue('unit', other ? '' : usualUnit(chosen, unitSystem));
  };
  const unitField = {
    control,
    name: 'unit',
    label: t('sensor_unit'),
    warning: stored.id && unit !== stored.unit && t('sensor_unit_changed'),
  };
  return (
    <>
      <Bound required control={control} name='name' label={t('name')} />
      <Bound as={AssetPicker} required control={control} name='assetId' label={t('work_asset')} />
      <Chips
        label={t('sensor_metric')}
        options={worded('sensor_metric', [...Object.keys(WEATHER_METRICS), 'other'])}
        value={weather ? metric : 'other'}
        hint={weather && t('sensor_metric_hint')}
        onChange={choose}
      />
      {weather ? (
        <Bound
          as={Chips}
          {...unitField}
          options={WEATHER_METRICS[metric].units.map((value) => ({ value, label: value }))}
        />
      ) : (
        <>
          <Bound required control={control} name='metric' label={t('sensor_metric_name')} />
          <Bound {...unitField} autoCapitalize='none' autoCorrect={false} />
        </>
      )}
    </>
  );
};

export default SensorFields;
