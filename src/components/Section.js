import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Button from './Button.js';
import Text from './Text.js';

/** A heading over part of a page, with an optional `{ label, onPress }` at its right. */
const Section = ({ title, action, children }) => (
  <View style={styles.section}>
    <View style={styles.top}>
      <Text role='heading' aria-level={2} variant='heading' style={styles.title}>
        {title}
      </Text>
      {action && <Button kind='text' {...action} style={styles.action} />}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: theme.space.sm },
  top: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1, marginRight: theme.space.md },
  // Its target reaches into the space around, so that every heading stands alike.
  action: { maxWidth: '100%', marginVertical: -theme.space.sm, paddingHorizontal: 0 },
});

export default Section;
