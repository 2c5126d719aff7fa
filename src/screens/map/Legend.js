import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

const MOST = 9;

/** What the colours on the map mean. `entries` are `{ label, color, kind }`. */
const Legend = ({ entries }) => (
  <View role='group' aria-label={t('map_legend')} style={styles.legend}>
    {entries.slice(0, MOST).map(({ label, color, kind = 'polygon' }) => (
      <View key={label} style={styles.entry}>
        <View style={[styles[kind], { borderColor: color, backgroundColor: `${color}55` }]} />
        <Text
          variant='tab'
          numberOfLines={1}
          maxFontSizeMultiplier={theme.growth.bar}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.space.md,
    rowGap: 2,
    maxWidth: '100%',
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius,
    backgroundColor: `${theme.colors.page}E6`,
    pointerEvents: 'none',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  label: { flexShrink: 1 },
  polygon: { width: 14, height: 12, borderWidth: 2, borderRadius: 2 },
  line: { width: 14, borderTopWidth: 3 },
  point: { width: 12, height: 12, borderWidth: 6, borderRadius: 6 },
});

export default Legend;
