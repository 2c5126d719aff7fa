import EmptyState from '../../components/EmptyState.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import { useSeason } from '../../hooks/useSeasons.js';
import { t } from '../../i18n/i18n.js';
import SeasonSummary from './SeasonSummary.js';

const ROWS = 30;

const SeasonDetailScreen = ({ route }) => {
  const season = useSeason(route.params.seasonId);
  return (
    <Page title={season?.assetName ?? t('season')}>
      {season === undefined && <Loading />}
      {season === null && <EmptyState icon='sprout-outline' message={t('season_gone')} />}
      {season && <SeasonSummary season={season} rows={ROWS} />}
    </Page>
  );
};

export default SeasonDetailScreen;
