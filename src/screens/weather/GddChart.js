import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { layOutGddChart } from '../../../rules/weather/chart.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatNumber } from '../../i18n/format.js';
import { describeGddChart, markText } from '../../i18n/measures.js';
import theme from '../../themes/theme.js';

const { colors } = theme;
const LABEL = { fill: colors.muted, fontSize: 13, fontFamily: theme.type.small.fontFamily };

/** Cumulative GDD by day. The line breaks over a shaded band where days are missing. */
const GddChart = ({ gdd, height = 190 }) => {
  const [width, setWidth] = useState(0);
  const unitSystem = useUnitSystem();
  const { top, right, bottom, left, path, gaps, ticks, marks } = layOutGddChart(gdd, {
    width,
    height,
    unitSystem,
  });
  return (
    <View
      accessible
      role='img'
      aria-label={describeGddChart(gdd, unitSystem)}
      style={[styles.chart, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 100 && (
        <Svg width={width} height={height}>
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
          {marks.map((mark) => (
            <Text key={mark.x} {...LABEL} x={mark.x} y={height - 8} textAnchor={mark.anchor}>
              {markText(mark)}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {
    overflow: 'hidden',
    borderRadius: theme.radius,
    backgroundColor: colors.page,
  },
});

export default GddChart;
