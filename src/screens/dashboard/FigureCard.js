import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import Text from '../../components/Text.js';
import theme from '../../themes/theme.js';

/** One of `dashboardCards`: each figure over a bar of its size. */
const FigureCard = ({ title, total, rows, note }) => {
  const largest = Math.max(1, ...rows.map(({ size }) => size));
  return (
    <Card role='group' aria-label={title} title={title} style={styles.card}>
      {total && <Text variant='figure'>{total}</Text>}
      {rows.map(({ id, label, text, size }) => (
        <View key={id}>
          <Detail inline label={label} value={text} />
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * size) / largest}%` }]} />
          </View>
        </View>
      ))}
      {note && <Text variant='small'>{note}</Text>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 280 },
  track: { marginTop: 2, borderRadius: 3, backgroundColor: theme.colors.page },
  bar: { height: 6, borderRadius: 3, backgroundColor: theme.colors.muted },
});

export default FigureCard;
