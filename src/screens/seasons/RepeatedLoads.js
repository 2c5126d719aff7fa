import { TABLES } from '../../../rules/tables/index.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import { useMe } from '../../hooks/useMembers.js';
import { useSeason } from '../../hooks/useSeasons.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { moveToSeason } from '../../services/seasons.js';

/** Says that a harvest repeats another's loads, with a way to count them after all. */
const RepeatedLoads = ({ record, seasonId }) => {
  const [season, me] = [useSeason(seasonId), useMe()];
  const { mutate } = useAction(moveToSeason);
  const count = season?.works.find(({ event }) => event.id === record.id)?.repeated;
  if (!count) return null;
  return (
    <>
      <Banner tone='warning' message={t('season_load_repeated', { count })} />
      {TABLES.records.canWrite(me, record) && (
        <Button
          kind='outline'
          label={t('season_load_count')}
          onPress={() => mutate({ recordId: record.id, season, separate: true })}
        />
      )}
    </>
  );
};

export default RepeatedLoads;
