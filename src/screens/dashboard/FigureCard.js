import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import Text from '../../components/Text.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

const ROWS = 6;

/** One of `dashboardCards`: each figure over a bar of its size. */
const FigureCard = ({ title, total, rows, note, warning, workOrderId, style }) => {
  const navigation = useNavigation();
  const [all, setAll] = useState(false);
  const largest = Math.max(1, ...rows.map(({ size }) => size));
  // A button in place of a single row would save no room.
  const shown = all || rows.length <= ROWS + 1 ? rows : rows.slice(0, ROWS);
  const check = {
    label: t('dashboard_check'),
    onPress: () => navigation.navigate('WorkOrderDetail', { workOrderId }),
  };
  return (
    <Card role='group' aria-label={title} title={title} style={style}>
      {total && <Text variant='figure'>{total}</Text>}
      {shown.map(({ id, label, text, size }) => (
        <View key={id}>
          <Detail inline label={label} value={text} />
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * size) / largest}%` }]} />
          </View>
        </View>
      ))}
      {shown !== rows && (
        <Button
          kind='quiet'
          icon='chevron-down'
          label={t('dashboard_show_all', { count: rows.length })}
          onPress={() => setAll(true)}
        />
      )}
      {note && (
        <Text variant='small' color='muted'>
          {note}
        </Text>
      )}
      {warning && <Banner tone='warning' message={warning} action={workOrderId && check} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  track: { marginTop: 2, borderRadius: 3, backgroundColor: theme.colors.page },
  bar: { height: 6, borderRadius: 3, backgroundColor: theme.colors.muted },
});

export default FigureCard;
