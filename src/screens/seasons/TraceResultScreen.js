import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useTrace } from '../../hooks/useSeasons.js';
import { t } from '../../i18n/i18n.js';
import TimelineRow from './TimelineRow.js';
import TracedSeason from './TracedSeason.js';

const PAGE = 20;

const TraceResultScreen = ({ route }) => {
  const { traced } = route.params;
  const [limit, setLimit] = useState(PAGE);
  const result = useTrace(traced, limit);
  const { seasons = [], unplaced = [], more } = result ?? {};
  return (
    <Page title={traced.name}>
      <Text color='muted'>
        {t(traced.kind === 'harvestLot' ? 'trace_about_lot' : 'trace_about_input')}
      </Text>
      {!result && <Loading />}
      {result && !seasons.length && !unplaced.length && (
        <EmptyState message={t('trace_no_match')} />
      )}
      {seasons.map((season) => (
        <TracedSeason key={season.id} season={season} />
      ))}
      {unplaced.length > 0 && (
        <Section title={t('trace_unplaced')}>
          <View>
            {unplaced.map(({ recordId, at }) => (
              <TimelineRow
                last
                key={recordId}
                icon='file-document-outline'
                title={traced.name}
                date={at}
                route={['RecordDetail', { recordId }]}
              />
            ))}
          </View>
        </Section>
      )}
      {more && (
        <Button kind='quiet' label={t('season_show_earlier')} onPress={() => setLimit(limit * 2)} />
      )}
    </Page>
  );
};

export default TraceResultScreen;
