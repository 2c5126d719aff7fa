import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import theme from '../../themes/theme.js';

/** A rule in words on a tinted card, which opens the rule if there is an `onPress`. */
const Sentence = ({ icon, text, onPress }) => {
  const Body = onPress ? Touchable : View;
  return (
    <Body style={styles.card} {...(onPress ? { onPress } : { role: 'status' })}>
      <Icon name={icon} size={22} />
      <Text style={styles.words}>{text}</Text>
      {onPress && <Icon name='chevron-right' color='muted' />}
    </Body>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    padding: theme.space.md,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.tint,
  },
  words: { flex: 1 },
});

export default Sentence;
