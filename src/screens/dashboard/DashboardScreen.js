import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import PickerField from '../../components/PickerField.js';
import Section from '../../components/Section.js';
import Sheet from '../../components/Sheet.js';
import { useDashboard } from '../../hooks/useDashboard.js';
import { useRecords } from '../../hooks/useRecords.js';
import { dashboardCards, totalOf } from '../../i18n/dashboardCards.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import FilterFields from '../records/FilterFields.js';
import RecordRow from '../records/RecordRow.js';
import GddCard from '../weather/GddCard.js';
import StationField from '../weather/StationField.js';
import FigureCard from './FigureCard.js';

const PAGE = 10;

/** The filters that the dashboard and the export share. */
export const FILTERS = ['assetId', 'seasonId', 'templateId'];

const DashboardScreen = ({ navigation }) => {
  const [filter, setFilter] = useState({});
  const [filtering, setFiltering] = useState(false);
  const [limit, setLimit] = useState(PAGE);
  const [chosenStation, setStation] = useState(null);
  const figures = useDashboard(filter);
  const records = useRecords({ ...filter, status: 'submitted' }, limit);
  if (!figures) return <Loading />;
  const { stations, ...dates } = figures.weather;
  const stationId = stations.includes(chosenStation) ? chosenStation : stations[0];
  return (
    <Page
      title={t('dashboard_title')}
      action={{
        label: t('export_title'),
        onPress: () => navigation.navigate('Export', { filter }),
      }}
    >
      <PickerField
        icon='tune-variant'
        label={t('filter')}
        text={figures.name}
        placeholder={t('dashboard_everything')}
        onPress={() => setFiltering(true)}
        onClear={() => setFilter({})}
      />
      <View style={styles.cards}>
        {dashboardCards(figures).map((card) => (
          <FigureCard key={card.title} {...card} />
        ))}
      </View>
      {stations.length > 1 && (
        <StationField stations={stations} value={stationId} onChange={setStation} />
      )}
      <GddCard period={{ ...dates, stationId }} />
      {records?.length > 0 && (
        <Section title={t('dashboard_latest')}>
          <View>
            {records.map((record) => (
              <RecordRow key={record.id} flush dated record={record} />
            ))}
          </View>
          {totalOf(figures.records) > limit && (
            <Button
              kind='text'
              label={t('work_show_more')}
              onPress={() => setLimit(limit + 2 * PAGE)}
            />
          )}
        </Section>
      )}
      {filtering && (
        <Sheet
          title={t('filter')}
          onClose={() => setFiltering(false)}
          footer={<Button label={t('done')} onPress={() => setFiltering(false)} />}
        >
          <FilterFields names={FILTERS} filter={filter} onChange={setFilter} />
        </Sheet>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.lg },
});

export default DashboardScreen;
