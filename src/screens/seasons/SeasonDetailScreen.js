import EmptyState from '../../components/EmptyState.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import { useSeason } from '../../hooks/useSeasons.js';
import { useStationOf } from '../../hooks/useWeather.js';
import { t } from '../../i18n/i18n.js';
import GddCard from '../weather/GddCard.js';
import SeasonSummary from './SeasonSummary.js';

const ROWS = 30;

/** The degree days from planting to harvest, or to yesterday while the crop stands. */
const SeasonGdd = ({ season: { assetId, status, plantedOn, harvestedOn } }) => {
  const stationId = useStationOf(assetId);
  const until = status === 'harvested' ? harvestedOn : null;
  return stationId ? <GddCard period={{ stationId, from: plantedOn, until }} /> : null;
};

const SeasonDetailScreen = ({ navigation, route }) => {
  const season = useSeason(route.params.seasonId);
  const openField = {
    label: t('level_field'),
    onPress: () => navigation.navigate('AssetDetail', { assetId: season.assetId }),
  };
  return (
    <Page title={season?.assetName ?? t('season')} action={season && openField}>
      {season === undefined && <Loading />}
      {season === null && <EmptyState icon='sprout-outline' message={t('season_gone')} />}
      {season && <SeasonSummary season={season} rows={ROWS} />}
      {season?.plantedOn && season.status !== 'ended' && <SeasonGdd season={season} />}
    </Page>
  );
};

export default SeasonDetailScreen;
