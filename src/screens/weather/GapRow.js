import Badge from '../../components/Badge.js';
import ListRow from '../../components/ListRow.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

/** A run of days that a station lacks. */
const GapRow = ({ gap: { since, date, missing }, onPress }) => {
  const [from, to] = [formatDate(since), formatDate(date)];
  return (
    <ListRow
      chevron={Boolean(onPress)}
      title={missing > 1 ? t('weather_span', { from, to }) : to}
      onPress={onPress}
    >
      <Badge tone='warning' icon='alert' label={t('weather_gap', { count: missing })} />
    </ListRow>
  );
};

export default GapRow;
