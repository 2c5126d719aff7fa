import { View } from 'react-native';
import { dotted } from '../../components/assetLook.js';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import { seasonTitle } from '../../i18n/seasons.js';
import SeasonRow from './SeasonRow.js';
import TimelineRow from './TimelineRow.js';
import workLines from './workLines.js';

const ICONS = { ...CATEGORY_ICONS, work: CATEGORY_ICONS.chemical };

/** One field's season in a trace: what went on, and the harvests that came off, oldest first. */
const TracedSeason = ({ season }) => {
  const unitSystem = useUnitSystem();
  const works = [...season.sources, ...season.harvests].sort((a, b) =>
    a.event.at.localeCompare(b.event.at),
  );
  return (
    <View role='group' aria-label={dotted(season.assetName, seasonTitle(season))}>
      <Section title={season.assetName}>
        <SeasonRow season={season} />
        <View>
          {works.map((work, i) => (
            <TimelineRow
              key={`${work.event.id} ${season.sources.includes(work)}`}
              icon={ICONS[work.event.kind]}
              title={t(`trace_step_${work.event.kind}`)}
              date={work.event.day}
              last={i === works.length - 1}
              route={['RecordDetail', { recordId: work.event.id }]}
              {...workLines(work, season, unitSystem)}
            />
          ))}
        </View>
        {!season.harvests.length && <Text color='muted'>{t('trace_no_harvest')}</Text>}
      </Section>
    </View>
  );
};

export default TracedSeason;
