import { StyleSheet, View } from 'react-native';
import useLargeText from '../hooks/useLargeText.js';
import theme from '../themes/theme.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Text from './Text.js';
import TONES from './tones.js';

/** A message in place. `tone` is `info`, `success`, `warning` or `error`; `action` is a Button's props. */
const Banner = ({ tone = 'info', icon, message, action, style }) => {
  const { ink, ground, icon: toneIcon } = TONES[tone];
  const stacked = useLargeText() && Boolean(action);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.banner,
        stacked && styles.stacked,
        { backgroundColor: theme.colors[ground] },
        style,
      ]}
    >
      <Icon name={icon ?? toneIcon} color={ink} size={22} />
      <Text variant='small' style={[styles.message, stacked && styles.line]}>
        {message}
      </Text>
      {action && (
        <Button kind='text' {...action} style={[styles.action, !stacked && styles.beside]} />
      )}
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
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  message: { flex: 1, paddingVertical: 10 },
  line: { minWidth: '80%', paddingBottom: 0 },
  action: { paddingHorizontal: theme.space.xs },
  beside: { maxWidth: '45%' },
});

export default Banner;
