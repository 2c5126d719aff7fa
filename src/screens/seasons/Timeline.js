import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useTimeline } from '../../hooks/useSeasons.js';
import { t } from '../../i18n/i18n.js';
import TimelineRow from './TimelineRow.js';
import workLines from './workLines.js';

const MORE = 30;

/** A season's records, newest first, starting with `rows` of them. */
const Timeline = ({ season, rows, action }) => {
  const [limit, setLimit] = useState(rows);
  const entries = useTimeline(season.id, limit + 1);
  const unitSystem = useUnitSystem();
  if (!entries) return null;

  const about = ({ id, sessionId, count }) => {
    if (sessionId) {
      const lines = [t('rapid_point_count', { count })];
      return { lines, route: ['RapidSession', { sessionId }] };
    }
    const work = season.works.find(({ event }) => event.id === id);
    return {
      ...(work && workLines(work, season, unitSystem)),
      route: ['RecordDetail', { recordId: id }],
    };
  };
  return (
    <Section title={t('season_timeline')} action={action}>
      {!entries.length && <Text color='muted'>{t('season_no_records')}</Text>}
      <View role='group' aria-label={t('season_timeline')}>
        {entries.slice(0, limit).map((entry, i) => (
          <TimelineRow
            key={entry.id}
            icon={CATEGORY_ICONS[entry.category]}
            title={entry.form}
            date={entry.day ?? entry.at}
            last={i === entries.length - 1}
            {...about(entry)}
          />
        ))}
      </View>
      {entries.length > limit && (
        <Button
          kind='quiet'
          label={t('season_show_earlier')}
          onPress={() => setLimit(limit + MORE)}
        />
      )}
    </Section>
  );
};

export default Timeline;
