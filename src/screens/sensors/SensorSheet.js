import { sensorInput } from '../../../rules/workInputs.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import { saveSensor } from '../../services/sensors.js';
import FormSheet from '../work/FormSheet.js';
import SensorFields, { usualUnit } from './SensorFields.js';

/** Registers a sensor, or edits the one given. */
const SensorSheet = ({ sensor, ...sheet }) => {
  const metric = 'airTemperature';
  const unit = usualUnit(metric, useUnitSystem());
  const values = sensor ?? { name: '', assetId: null, metric, unit };
  return (
    <FormSheet
      title={values.name || t('sensor_add')}
      schema={sensorInput}
      values={values}
      save={(workspace, input) => saveSensor(workspace, { ...input, id: values.id })}
      {...sheet}
    >
      {(form) => <SensorFields form={form} stored={values} />}
    </FormSheet>
  );
};

export default SensorSheet;
