import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatArea, formatDate, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { describeYield, seasonTitle } from '../../i18n/seasons.js';
import theme from '../../themes/theme.js';

// A harvested season needs no badge: it shows its yield and date.
const TONES = { growing: 'success', ended: 'warning' };

const Yield = ({ harvest }) => {
  const unitSystem = useUnitSystem();
  const { total, rate } = describeYield(harvest, unitSystem);
  const { areaHa, reference, uncorrected, unweighed, repeated } = harvest;
  const basis = [
    rate && t('season_yield_from', { total, area: formatArea(areaHa, unitSystem) }),
    reference !== null && t('season_yield_moisture', { percent: formatNumber(reference) }),
  ];
  return (
    <View>
      <Text variant='figure'>{rate || total}</Text>
      <Text variant='small' color='muted'>
        {basis.filter(Boolean).join(' ')}
      </Text>
      {unweighed > 0 && (
        <Text variant='small' color='warning'>
          {t('season_load_unweighed', { count: unweighed })}
        </Text>
      )}
      {repeated > 0 && (
        <Text variant='small' color='warning'>
          {t('season_load_repeated', { count: repeated })}
        </Text>
      )}
      {uncorrected > 0 && (
        <Text variant='small' color='warning'>
          {t('season_yield_uncorrected', { count: uncorrected })}
        </Text>
      )}
    </View>
  );
};

/** A season's crop, dates and yield. */
const SeasonCard = ({ season }) => {
  const { status, variety, plantedOn, harvestedOn, areaHa, harvest } = season;
  const unitSystem = useUnitSystem();
  const details = {
    meaning_variety: variety,
    season_planted: formatDate(plantedOn),
    season_area: plantedOn && formatArea(areaHa, unitSystem),
    season_harvested: formatDate(harvestedOn),
  };
  return (
    <Card>
      <View style={styles.top}>
        <Text role='heading' aria-level={2} variant='heading' style={styles.title}>
          {seasonTitle(season)}
        </Text>
        {TONES[status] && <Badge tone={TONES[status]} label={t(`season_status_${status}`)} />}
      </View>
      {status === 'upcoming' && <Text variant='small'>{t('season_upcoming_help')}</Text>}
      {harvest && <Yield harvest={harvest} />}
      {Object.entries(details).map(
        ([label, value]) =>
          Boolean(value) && <Detail inline key={label} label={t(label)} value={value} />,
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default SeasonCard;
