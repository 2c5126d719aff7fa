import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import theme from '../../themes/theme.js';

/** An icon over its name. With `checked` it is a switch. */
const ToolButton = ({ icon, title, checked, style, ...props }) => (
  <Touchable
    {...(checked !== undefined && { role: 'switch', 'aria-checked': checked })}
    style={[styles.button, checked && styles.checked, style]}
    {...props}
  >
    <Icon name={icon} size={26} />
    <Text variant='tab' style={styles.title}>
      {title}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    minHeight: theme.control,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius,
  },
  checked: { backgroundColor: theme.colors.tint },
  title: { textAlign: 'center' },
});

export default ToolButton;
