import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Text from './Text.js';

/** The tinted card that holds totals. */
const Card = ({ title, style, children, ...props }) => (
  <View style={[styles.card, style]} {...props}>
    {Boolean(title) && (
      <Text role='heading' aria-level={2} variant='heading'>
        {title}
      </Text>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: theme.space.sm,
    padding: theme.space.lg,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.tint,
  },
});

export default Card;
