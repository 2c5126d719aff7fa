import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/i18n.js';
import InputTotals from './InputTotals.js';
import SeasonCard from './SeasonCard.js';
import Timeline from './Timeline.js';

/** A whole season: its card, input totals and the first `rows` of its timeline. */
const SeasonSummary = ({ season, rows }) => {
  const navigation = useNavigation();
  const filter = { assetId: season.assetId, seasonId: season.id };
  const records = {
    label: t('season_records'),
    onPress: () => navigation.push('RecordList', filter),
  };
  return (
    <>
      <SeasonCard season={season} />
      <InputTotals season={season} />
      <Timeline key={season.id} season={season} rows={rows} action={records} />
    </>
  );
};

export default SeasonSummary;
