import { StyleSheet, View } from 'react-native';
import { useSensors } from '../../hooks/useSensors.js';
import { formatDateTime, formatQuantity } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import { dotted } from '../assetLook.js';
import SelectField from '../SelectField.js';
import NumberAnswer from './NumberAnswer.js';

/** Picks a sensor and takes its latest reading, which can be replaced by the one on its display. */
const SensorAnswer = ({ value, onChange, ...frame }) => {
  const sensors = useSensors() ?? [];
  const options = sensors.map(({ id, name, assetName, unit, latest }) => ({
    value: id,
    label: name,
    detail: dotted(assetName, formatQuantity(latest?.value, unit), formatDateTime(latest?.at)),
  }));
  const choose = (sensorId) => {
    const { unit, latest } = sensors.find(({ id }) => id === sensorId) ?? {};
    const reading = { value: latest?.value ?? null, unit: unit || null, at: latest?.at ?? null };
    onChange(sensorId && { sensorId, ...reading });
  };
  return (
    <View style={styles.sensor}>
      <SelectField
        clearable
        {...frame}
        options={options}
        emptyMessage={t('fill_no_sensors')}
        value={value?.sensorId}
        onChange={choose}
      />
      {value && (
        <NumberAnswer
          field={{ unit: value.unit }}
          label={t('fill_reading_of', { label: frame.label })}
          hint={
            value.at ? t('fill_read_at', { time: formatDateTime(value.at) }) : t('fill_no_reading')
          }
          value={value}
          onChange={(typed) =>
            onChange({ ...typed, sensorId: value.sensorId, at: new Date().toISOString() })
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ sensor: { gap: theme.space.sm } });

export default SensorAnswer;
