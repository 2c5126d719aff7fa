import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import Text from '../../components/Text.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { formatDateTime, formatQuantity } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { metricName } from '../../i18n/measures.js';
import theme from '../../themes/theme.js';

/** What a sensor measures, where it is, and its `latest` reading. */
const SensorCard = ({ sensor: { metric, unit, assetId }, latest }) => (
  <Card title={metricName(metric)} style={styles.card}>
    {latest && (
      <>
        <Text variant='figure'>{formatQuantity(latest.value, unit, 3)}</Text>
        <Detail inline label={t('sensor_latest')} value={formatDateTime(latest.at)} />
      </>
    )}
    <Detail inline label={t('work_asset')} value={useRow('assets', assetId)?.name} />
  </Card>
);

const styles = StyleSheet.create({ card: { margin: theme.space.lg } });

export default SensorCard;
