import { StyleSheet, View } from 'react-native';
import { bearingDeg, distanceM } from '../../../rules/geometry/measure.js';
import { positionOf } from '../../../rules/rapid/points.js';
import { convert, SYSTEM_UNITS } from '../../../rules/units.js';
import Icon from '../../components/Icon.js';
import Text from '../../components/Text.js';
import useLocation from '../../hooks/useLocation.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatQuantity } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

// A phone's GPS cannot point the way from any nearer.
const THERE_M = 5;

/** How far the next point is and which way: from the user, or with no GPS from the `last` point saved. */
const NextPoint = ({ next, last }) => {
  const { fix } = useLocation({ ask: true });
  const unitSystem = useUnitSystem();
  const from = fix?.position ?? (last && positionOf(last));
  if (!from) return <Text color='muted'>{t('rapid_go_first', { number: next.number })}</Text>;
  const metres = distanceM(from, positionOf(next));
  const { length: unit } = SYSTEM_UNITS[unitSystem];
  const there = fix && metres <= THERE_M;
  const bearing = Math.round(bearingDeg(from, positionOf(next))) % 360;
  const way = {
    distance: formatQuantity(convert(metres, 'm', unit), unit, 0),
    compass: t('rapid_compass').split(' ')[Math.round(bearing / 45) % 8],
    from: last?.number,
    bearing,
  };
  return (
    <View style={styles.row}>
      {there ? (
        <Icon name='map-marker-check' color='success' size={32} />
      ) : (
        <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
          <Icon name='navigation' size={32} />
        </View>
      )}
      <Text variant='heading' style={styles.words}>
        {there
          ? t('rapid_there', { number: next.number })
          : t(fix ? 'rapid_way' : 'rapid_way_from', way)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  words: { flex: 1 },
});

export default NextPoint;
