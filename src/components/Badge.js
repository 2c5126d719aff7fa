import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import TONES from './tones.js';

/** A word of status on a row. */
const Badge = ({ label, tone = 'info', icon }) => {
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: theme.colors[ground] }]}>
      {icon && <Icon name={icon} color={ink} size={16} />}
      <Text variant='smallStrong' color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    paddingVertical: 2,
    borderRadius: theme.radius,
  },
  label: { flexShrink: 1 },
});

export default Badge;
