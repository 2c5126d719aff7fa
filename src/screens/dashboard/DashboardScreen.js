import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import Text from '../../components/Text.js';
import { useDashboard } from '../../hooks/useDashboard.js';
import { useMe } from '../../hooks/useMembers.js';
import useWide from '../../hooks/useWide.js';
import { dashboardCards, dashboardLimits, totalOf } from '../../i18n/dashboardCards.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import GddCard from '../weather/GddCard.js';
import StationField from '../weather/StationField.js';
import DashboardFilter from './DashboardFilter.js';
import FigureCard from './FigureCard.js';
import LatestRecords from './LatestRecords.js';

const TALL_CHART = 280;

const Figures = ({ figures }) => {
  const [chosen, setChosen] = useState(null);
  const wide = useWide();
  const cards = dashboardCards(figures);
  const { stations, ...dates } = figures.weather;
  const stationId = stations.includes(chosen) ? chosen : stations[0];
  return (
    <View style={styles.columns}>
      {[cards.slice(0, 2), cards.slice(2)].map((pair) => (
        <View key={pair[0].title} style={styles.column}>
          {pair.map((card) => (
            <FigureCard key={card.title} {...card} style={styles.card} />
          ))}
        </View>
      ))}
      <View style={[styles.column, styles.weather]}>
        {stations.length > 1 && (
          <StationField stations={stations} value={stationId} onChange={setChosen} />
        )}
        <GddCard
          period={{ ...dates, stationId }}
          chartHeight={wide ? TALL_CHART : undefined}
          style={styles.card}
        />
      </View>
    </View>
  );
};

const DashboardScreen = ({ navigation }) => {
  const [filter, setFilter] = useState({});
  const figures = useDashboard(filter);
  const limits = dashboardLimits(filter, isManager(useMe()));
  return (
    <Page
      wide
      narrow={false}
      title={t('dashboard_title')}
      action={{
        label: t('export_title'),
        onPress: () => navigation.navigate('Export', { filter }),
      }}
    >
      <DashboardFilter name={figures?.name} filter={filter} onChange={setFilter} />
      {Boolean(limits) && (
        <Text variant='small' color='muted'>
          {limits}
        </Text>
      )}
      {figures ? <Figures figures={figures} /> : <Loading />}
      {figures && <LatestRecords filter={filter} total={totalOf(figures.records)} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: theme.withText(270), gap: theme.space.lg },
  weather: { flexGrow: 2, flexBasis: theme.withText(440) },
  card: { flexGrow: 1 },
});

export default DashboardScreen;
