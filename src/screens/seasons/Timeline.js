import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useTimeline } from '../../hooks/useSeasons.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { summaryOf } from '../records/RecordRow.js';
import TimelineRow from './TimelineRow.js';
import workLines from './workLines.js';

const MORE = 30;

/** A session's size, what a record adds to the season's totals, or else its main answers. */
const Entry = ({ season, entry, last }) => {
  const { id, sessionId, count, category, form, day, at, templateVersionId } = entry;
  const unitSystem = useUnitSystem();
  const work = season.works.find(({ event }) => event.id === id);
  const added = work && !sessionId ? workLines(work, season, unitSystem) : null;
  const plain = !sessionId && !added?.lines.some(Boolean);
  const record = useRow('records', plain ? id : null);
  const version = useRow('templateVersions', plain ? templateVersionId : null);
  const line = sessionId
    ? t('rapid_point_count', { count })
    : record && version && summaryOf({ ...record, version }, unitSystem);
  return (
    <TimelineRow
      icon={CATEGORY_ICONS[category]}
      title={form}
      date={day ?? at}
      last={last}
      route={sessionId ? ['RapidSession', { sessionId }] : ['RecordDetail', { recordId: id }]}
      lines={line ? [line] : added?.lines}
      warnings={added?.warnings}
    />
  );
};

/** A season's records, newest first, starting with `rows` of them. */
const Timeline = ({ season, rows, action }) => {
  const [limit, setLimit] = useState(rows);
  const entries = useTimeline(season.id, limit + 1);
  if (!entries) return null;
  return (
    <Section title={t('season_timeline')} action={action}>
      {!entries.length && <Text color='muted'>{t('season_no_records')}</Text>}
      <View role='group' aria-label={t('season_timeline')}>
        {entries.slice(0, limit).map((entry, i) => (
          <Entry key={entry.id} season={season} entry={entry} last={i === entries.length - 1} />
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
