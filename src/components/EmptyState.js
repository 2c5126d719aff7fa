import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** Says why there is nothing here and what to do next. `action` is a Button's props. */
const EmptyState = ({ icon, message, action, children }) => (
  <View style={styles.state}>
    {icon && (
      <View style={styles.circle}>
        <Icon name={icon} size={44} color='muted' />
      </View>
    )}
    <Text style={styles.message}>{message}</Text>
    {action && <Button kind='outline' {...action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: theme.space.lg,
    paddingHorizontal: theme.space.xl,
    paddingVertical: 40,
  },
  circle: { padding: 22, borderRadius: 44, backgroundColor: theme.colors.tint },
  message: { textAlign: 'center', maxWidth: 380 },
});

export default EmptyState;
