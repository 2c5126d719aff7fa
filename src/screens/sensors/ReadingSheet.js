import moment from 'moment';
import { readingInput } from '../../../rules/workInputs.js';
import Bound from '../../components/Bound.js';
import DateField from '../../components/DateField.js';
import NumberField from '../../components/NumberField.js';
import useRemoval from '../../hooks/useRemoval.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { metricName } from '../../i18n/measures.js';
import { saveReadings } from '../../services/sensors.js';
import FormSheet from '../work/FormSheet.js';

/** Adds a reading by hand, or corrects the value of a stored one. */
const ReadingSheet = ({ sensor, reading, onClose }) => {
  const remove = useRemoval('sensorReadings');
  return (
    <FormSheet
      title={reading.id ? formatDateTime(reading.at) : t('sensor_add_reading')}
      schema={readingInput(sensor, Date.now)}
      values={{ at: moment().startOf('second').toISOString(), value: null, ...reading }}
      save={(workspace, input) =>
        saveReadings(workspace, { sensorId: sensor.id, readings: [input] })
      }
      onDelete={reading.id && (() => remove(reading.id))}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <Bound
            as={NumberField}
            signed
            control={control}
            name='value'
            label={metricName(sensor.metric)}
            unit={sensor.unit}
          />
          {!reading.id && (
            <Bound
              as={DateField}
              withTime
              control={control}
              name='at'
              label={t('sensor_taken_at')}
            />
          )}
        </>
      )}
    </FormSheet>
  );
};

export default ReadingSheet;
