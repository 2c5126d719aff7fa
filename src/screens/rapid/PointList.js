import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import SelectField from '../../components/SelectField.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { describeAnswer } from '../../i18n/answers.js';
import { t } from '../../i18n/i18n.js';
import { describeRecord } from '../../i18n/summaries.js';
import theme from '../../themes/theme.js';

const PAGE = 30;

const markOf = ({ record, skipped }) => {
  if (record) return { icon: 'check', iconColor: 'success' };
  return { icon: skipped ? 'debug-step-over' : 'map-marker-outline', iconColor: 'muted' };
};

/** The choice of what colours the points, its legend, and the points with their answers. */
const PointList = ({ points, fields, colouring, onPress }) => {
  const [limit, setLimit] = useState(PAGE);
  const unitSystem = useUnitSystem();
  const { options, key, setKey, field, legend, spread } = colouring;
  const detailOf = ({ record, skipped }) => {
    if (!record) return t(skipped ? 'rapid_skipped' : 'rapid_to_do');
    return describeRecord(fields, record.values, unitSystem);
  };
  return (
    <>
      {options.length > 0 && (
        <SelectField
          clearable
          label={t('rapid_colour_by')}
          options={options}
          value={key}
          onChange={setKey}
        />
      )}
      {spread && <Text variant='strong'>{spread}</Text>}
      {legend.length > 0 && (
        <View style={styles.legend}>
          {legend.map(({ label, color }) => (
            <View key={color + label} style={styles.entry}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant='small'>{label}</Text>
            </View>
          ))}
        </View>
      )}
      <View>
        {points.slice(0, limit).map((point) => (
          <ListRow
            flush
            key={point.id}
            {...markOf(point)}
            title={t('rapid_point', { number: point.number })}
            detail={detailOf(point)}
            figure={field && describeAnswer(field, point.record?.values[key])}
            onPress={() => onPress(point)}
          />
        ))}
      </View>
      {points.length > limit && (
        <Button kind='quiet' label={t('rapid_more_points')} onPress={() => setLimit(limit * 2)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  swatch: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: theme.colors.muted,
  },
});

export default PointList;
