import { StyleSheet } from 'react-native';
import theme from '../themes/theme.js';
import FormScroll from './FormScroll.js';
import Header from './Header.js';
import Screen from './Screen.js';

/**
 * A scrolling column of spaced content. `flush` drops the padding, for rows, and `wide` lets it
 * fill a desktop. Other props are Header's.
 */
const Page = ({ footer, flush, wide, scrollRef, children, ...header }) => (
  <Screen header={<Header narrow={!wide} {...header} />} footer={footer}>
    <FormScroll
      ref={scrollRef}
      contentContainerStyle={[styles.column, wide && styles.wide, !flush && styles.padded]}
    >
      {children}
    </FormScroll>
  </Screen>
);

const styles = StyleSheet.create({
  column: { ...theme.column, flexGrow: 1 },
  wide: { maxWidth: 1400 },
  padded: { gap: theme.space.lg, padding: theme.space.lg, paddingBottom: theme.space.xl },
});

export default Page;
