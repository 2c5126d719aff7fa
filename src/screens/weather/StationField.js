import SelectField from '../../components/SelectField.js';
import { t } from '../../i18n/i18n.js';

const StationField = ({ stations, ...field }) => (
  <SelectField
    label={t('weather_station')}
    options={stations.map((value) => ({ value, label: value }))}
    {...field}
  />
);

export default StationField;
