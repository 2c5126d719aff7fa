import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useSeason, useSeasons, useTimeline } from '../../hooks/useSeasons.js';
import { t } from '../../i18n/i18n.js';
import SeasonRow from './SeasonRow.js';
import SeasonSummary from './SeasonSummary.js';

const [ROWS, EARLIER] = [6, 4];

const Current = ({ id }) => {
  const season = useSeason(id);
  return season ? <SeasonSummary season={season} rows={ROWS} /> : null;
};

const Waiting = ({ season }) =>
  useTimeline(season.id, 1)?.length > 0 && (
    <SeasonRow season={season} detail={t('season_upcoming_help')} />
  );

/** A field's present or latest season in full, and its other seasons as rows. */
const SeasonPanel = ({ asset }) => {
  const [limit, setLimit] = useState(EARLIER);
  const seasons = useSeasons(asset.id);
  if (!seasons || asset.successorIds || (!seasons.length && asset.level !== 'field')) return null;

  const upcoming = seasons.find(({ status }) => status === 'upcoming');
  const crops = seasons.filter((season) => season !== upcoming);
  const current = crops.find(({ status }) => status === 'growing') ?? crops[0];
  const others = crops.filter((season) => season !== current);
  return (
    <>
      <Section title={t('season')}>
        {!current && <Text color='muted'>{t('season_none')}</Text>}
        {upcoming && <Waiting season={upcoming} />}
        {current && <Current id={current.id} />}
      </Section>
      {others.length > 0 && (
        <Section title={t('season_earlier')}>
          <View>
            {others.slice(0, limit).map((season) => (
              <SeasonRow key={season.id} season={season} />
            ))}
          </View>
          {others.length > limit && (
            <Button
              kind='quiet'
              label={t('season_show_earlier')}
              onPress={() => setLimit(Infinity)}
            />
          )}
        </Section>
      )}
    </>
  );
};

export default SeasonPanel;
