import { StyleSheet } from 'react-native';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A square button named by `label`. `kind`: `plain`, `boxed` (white) or `floating` (over the map). */
const IconButton = ({ icon, label, color, kind = 'plain', active, style, ...props }) => (
  <Touchable
    aria-label={label}
    style={[styles.button, styles[kind], active && styles.active, style]}
    {...props}
  >
    <Icon name={icon} color={active ? 'page' : color} size={26} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: theme.radius },
  boxed: { backgroundColor: theme.colors.page },
  floating: { ...theme.shadow, backgroundColor: theme.colors.page },
  active: { backgroundColor: theme.colors.text },
});

export default IconButton;
