import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { layOutGddChart } from '../../../rules/weather/chart.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatDate, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

const HEIGHT = 180;
const { colors } = theme;
const LABEL = { fill: colors.muted, fontSize: 12, fontFamily: theme.type.small.fontFamily };

/** Cumulative GDD by day. The line breaks over a shaded band where days are missing. */
const GddChart = ({ gdd }) => {
  const [width, setWidth] = useState(0);
  const unitSystem = useUnitSystem();
  const { top, right, bottom, left, path, gaps, ticks } = layOutGddChart(gdd, {
    width,
    height: HEIGHT,
    unitSystem,
  });
  return (
    <View
      accessible
      role='img'
      aria-label={t('gdd_chart')}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 100 && (
        <Svg width={width} height={HEIGHT}>
          {gaps.map((gap) => (
            <Rect
              key={gap.x}
              {...gap}
              y={top}
              height={bottom - top}
              fill={colors.warning}
              fillOpacity={0.18}
            />
          ))}
          {ticks.map(({ y, value }) => (
            <G key={value}>
              <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.divider} />
              <Text {...LABEL} x={left - 6} y={y + 4} textAnchor='end'>
                {formatNumber(value)}
              </Text>
            </G>
          ))}
          {Boolean(path) && (
            <Path
              d={path}
              fill='none'
              stroke={colors.text}
              strokeWidth={2.5}
              strokeLinejoin='round'
            />
          )}
          <Text {...LABEL} x={left} y={HEIGHT - 6}>
            {formatDate(gdd.from)}
          </Text>
          <Text {...LABEL} x={right} y={HEIGHT - 6} textAnchor='end'>
            {formatDate(gdd.to)}
          </Text>
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: theme.radius,
    backgroundColor: colors.page,
  },
});

export default GddChart;
