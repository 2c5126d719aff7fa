import { useNavigation } from '@react-navigation/native';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import ListRow from '../../components/ListRow.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useSeason } from '../../hooks/useSeasons.js';
import { describeYield, seasonDates, seasonTitle } from '../../i18n/seasons.js';

/** A season with its yield, which opens the whole of it. */
const SeasonRow = ({ season, ...row }) => {
  const navigation = useNavigation();
  const harvest = useSeason(season.id)?.harvest;
  const unitSystem = useUnitSystem();
  const figures = harvest && describeYield(harvest, unitSystem);
  return (
    <ListRow
      flush
      chevron
      icon={CATEGORY_ICONS[season.status === 'harvested' ? 'harvest' : 'planting']}
      title={seasonTitle(season)}
      detail={seasonDates(season)}
      figure={figures?.rate || figures?.total}
      onPress={() => navigation.push('SeasonDetail', { seasonId: season.id })}
      {...row}
    />
  );
};

export default SeasonRow;
