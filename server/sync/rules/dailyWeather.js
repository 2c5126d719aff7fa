import Problem from '../../../rules/problem.js';
import { dayFault, dayId } from '../../../rules/weather/days.js';

/** A station has one row for a date, with temperatures that can be real. */
const dailyWeather = ({ row }) => {
  if (row.id !== dayId(row.orgId, row.stationId, row.date))
    throw new Problem('invalid', { fields: { id: 'weather_wrong_id' } });
  const fault = dayFault(row);
  if (fault) throw new Problem('invalid', { fields: { tMinC: `weather_${fault}` } });
};

export default dailyWeather;
