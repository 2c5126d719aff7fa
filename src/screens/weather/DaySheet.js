import { addDays } from '../../../rules/weather/days.js';
import { dayInput } from '../../../rules/workInputs.js';
import Bound from '../../components/Bound.js';
import ButtonRow from '../../components/ButtonRow.js';
import DateField from '../../components/DateField.js';
import useRemoval from '../../hooks/useRemoval.js';
import { today, useTemperatureUnit } from '../../hooks/useWeather.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { saveDays } from '../../services/weather.js';
import FormSheet from '../work/FormSheet.js';
import { temperatureField, typedIn } from './temperatureField.js';

/** Adds a day to a station by hand, on `day.date` if given, or corrects a stored one. `days` are those that it has. */
const DaySheet = ({ stationId, day, days, onClose }) => {
  const unit = useTemperatureUnit();
  const remove = useRemoval('dailyWeather');
  const has = (date) => days.some((each) => each.date === date);
  const yesterday = addDays(today(), -1);
  const date = day.date ?? (has(yesterday) ? today() : yesterday);
  return (
    <FormSheet
      title={day.id ? formatDate(date) : t('weather_add_day')}
      schema={dayInput(unit, today())}
      values={{ date, tMaxC: typedIn(unit, day.tMaxC), tMinC: typedIn(unit, day.tMinC) }}
      save={(workspace, input) => saveDays(workspace, { stationId, days: [input] })}
      onDelete={day.id && (() => remove(day.id))}
      onClose={onClose}
    >
      {({ control, watch }) => (
        <>
          {!day.id && (
            <Bound
              as={DateField}
              control={control}
              name='date'
              label={t('weather_date')}
              warning={has(watch('date')) && t('weather_replaces')}
            />
          )}
          <ButtonRow>
            <Bound {...temperatureField(control, unit)} name='tMaxC' label={t('weather_max')} />
            <Bound {...temperatureField(control, unit)} name='tMinC' label={t('weather_min')} />
          </ButtonRow>
        </>
      )}
    </FormSheet>
  );
};

export default DaySheet;
