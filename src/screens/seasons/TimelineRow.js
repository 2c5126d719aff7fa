import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { formatDate } from '../../i18n/format.js';
import theme from '../../themes/theme.js';

/** One dated step, joined by a line to the next unless it is the `last`. It opens `route`. */
const TimelineRow = ({ icon, date, title, lines = [], warnings = [], route, last }) => {
  const navigation = useNavigation();
  const texts = (list, color) =>
    [...new Set(list)].filter(Boolean).map((line) => (
      <Text key={line} variant='small' color={color}>
        {line}
      </Text>
    ));
  return (
    <Touchable style={styles.row} onPress={() => navigation.push(...route)}>
      <View style={styles.rail}>
        <Avatar icon={icon} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={styles.words}>
        <View style={styles.top}>
          <Text variant='strong' style={styles.title}>
            {title}
          </Text>
          <Text variant='small' color='muted'>
            {formatDate(date)}
          </Text>
        </View>
        {texts(lines, 'text')}
        {texts(warnings, 'action')}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, minHeight: theme.space.md, backgroundColor: theme.colors.band },
  words: { flex: 1, paddingTop: theme.space.sm, paddingBottom: theme.space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.space.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default TimelineRow;
