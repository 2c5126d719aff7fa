import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import Icon from '../../components/Icon.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatArea, formatLength, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

const COUNTS = ['growers', 'farms', 'updated', 'unchanged', 'tidied'];

/** What an import did. Figures of zero are left out. */
const ReportTotals = ({ report }) => {
  const unitSystem = useUnitSystem();
  const figures = [
    ['total_area', formatArea(report.areaHa || null, unitSystem)],
    ['total_length', formatLength(report.lengthM || null, unitSystem)],
    ...COUNTS.map((key) => [key, formatNumber(report[key] || null)]),
  ].filter(([, value]) => value);
  const changed = report.created + report.updated > 0;
  return (
    <>
      <View style={styles.top}>
        <Icon
          name={changed ? 'check-circle' : 'information-outline'}
          color={changed ? 'success' : 'muted'}
          size={48}
        />
        <View style={styles.words}>
          <Text variant='title'>{t('import_created', { count: report.created })}</Text>
          <Text variant='small' color='muted'>
            {report.fileName}
          </Text>
        </View>
      </View>
      {figures.length > 0 && (
        <Card>
          {figures.map(([key, value]) => (
            <Detail inline key={key} label={t(`import_${key}`)} value={value} />
          ))}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  words: { flex: 1 },
});

export default ReportTotals;
