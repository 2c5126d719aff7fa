import { StyleSheet } from 'react-native';
import theme from '../themes/theme.js';
import Text from './Text.js';

/** A tinted strip that groups the rows below it, as by date. */
const ListBand = ({ title }) => (
  <Text role='heading' aria-level={2} variant='smallStrong' style={styles.band}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    backgroundColor: theme.colors.tint,
  },
});

export default ListBand;
