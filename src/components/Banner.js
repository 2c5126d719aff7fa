import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Text from './Text.js';
import TONES from './tones.js';

/** A message in place. `tone` is `info`, `success`, `warning` or `error`; `action` is a Button's props. */
const Banner = ({ tone = 'info', icon, message, action, style }) => {
  const { ink, ground, icon: toneIcon } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: theme.colors[ground] }, style]}
    >
      <Icon name={icon ?? toneIcon} color={ink} size={22} />
      <Text variant='small' style={styles.message}>
        {message}
      </Text>
      {action && <Button kind='text' {...action} style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '45%', paddingHorizontal: theme.space.xs },
});

export default Banner;
