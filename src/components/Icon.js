import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import theme from '../themes/theme.js';

/** A Material Design icon. It is decoration: the control around it carries the label. */
const Icon = ({ color = 'text', size = 24, ...props }) => (
  <MaterialDesignIcons aria-hidden color={theme.colors[color] ?? color} size={size} {...props} />
);

export default Icon;
