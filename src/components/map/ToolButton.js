import { StyleSheet } from 'react-native';
import theme from '../../themes/theme.js';
import Icon from '../Icon.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

/** An icon over its name. With `checked` it is a switch; `active` marks the tool that is in use. */
const ToolButton = ({ icon, title, checked, active, style, ...props }) => {
  const color = active ? 'page' : 'text';
  return (
    <Touchable
      {...(checked !== undefined && { role: 'switch', 'aria-checked': checked })}
      style={[styles.button, checked && styles.checked, active && styles.active, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <Text
        variant='tab'
        color={color}
        maxFontSizeMultiplier={theme.growth.tools}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingVertical: theme.space.xs, borderRadius: theme.radius },
  checked: { backgroundColor: theme.colors.tint },
  active: { backgroundColor: theme.colors.text },
  title: { textAlign: 'center' },
});

export default ToolButton;
