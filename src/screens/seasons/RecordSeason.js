import { useState } from 'react';
import { View } from 'react-native';
import { TABLES } from '../../../rules/tables/index.js';
import ActionSheet from '../../components/ActionSheet.js';
import { dotted } from '../../components/assetLook.js';
import { showNotice } from '../../components/notices.js';
import Section from '../../components/Section.js';
import { useMe } from '../../hooks/useMembers.js';
import { useRecordSeasons, useSeasons } from '../../hooks/useSeasons.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { seasonDates, seasonTitle } from '../../i18n/seasons.js';
import { moveToSeason } from '../../services/seasons.js';
import RepeatedLoads from './RepeatedLoads.js';
import SeasonRow from './SeasonRow.js';

/** The season that a record counts in, and a way to move it to another of its field's. */
const RecordSeason = ({ record }) => {
  const [moving, setMoving] = useState(false);
  const own = useRecordSeasons(record.id);
  const all = useSeasons(record.assetId);
  const me = useMe();
  const { mutate } = useAction(moveToSeason, {
    onSuccess: (_, { season }) =>
      showNotice(season ? t('season_moved_to', { name: seasonTitle(season) }) : t('saved')),
  });
  if (!own?.length || !all || record.status === 'draft') return null;

  const move = (season) => () => mutate({ recordId: record.id, season });
  const [{ kind, day }] = own;
  // A planting makes its own season, and a harvest cannot go to a crop that was planted after it.
  const canTake = ({ id, anchorId, plantedOn }) =>
    anchorId &&
    kind !== 'planting' &&
    !(kind === 'harvest' && plantedOn >= day) &&
    !(own.length === 1 && own[0].id === id);
  const targets = new Map(all.filter(canTake).map((season) => [season.anchorId, season]));
  const actions = [
    ...[...targets.values()].map((season) => ({
      id: season.id,
      icon: 'sprout-outline',
      title: seasonTitle(season),
      detail: seasonDates(season),
      onPress: move(season),
    })),
    record.seasonChoice && {
      icon: 'calendar-sync-outline',
      title: t('season_by_date'),
      onPress: move(null),
    },
  ].filter(Boolean);
  const canMove = actions.length > 0 && TABLES.records.canWrite(me, record);
  return (
    <Section
      title={t('season')}
      action={canMove && { label: t('season_move'), onPress: () => setMoving(true) }}
    >
      <View>
        {own.map((season) => (
          <SeasonRow
            key={season.id}
            season={season}
            detail={dotted(season.assetName, record.seasonChoice && t('season_moved'))}
          />
        ))}
      </View>
      {kind === 'harvest' && <RepeatedLoads record={record} seasonId={own[0].id} />}
      {moving && (
        <ActionSheet
          title={t('season_move_to')}
          actions={actions}
          onClose={() => setMoving(false)}
        />
      )}
    </Section>
  );
};

export default RecordSeason;
