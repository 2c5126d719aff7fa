import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');

/** A round mark: an icon, or else the initials of `name`. */
const Avatar = ({ icon, name = '', color }) => (
  <View aria-hidden style={styles.circle}>
    {icon ? (
      <Icon name={icon} color={color} />
    ) : (
      <Text variant='strong' maxFontSizeMultiplier={theme.growth.tools}>
        {initialsOf(name)}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.colors.tint,
  },
});

export default Avatar;
