import { StyleSheet } from 'react-native';
import { describeAnswer } from '../../i18n/answers.js';
import theme from '../../themes/theme.js';
import Card from '../Card.js';
import Detail from '../Detail.js';
import FieldNote from '../FieldNote.js';

/** A figure that the form works out. A `joined` one continues the card of the figure above it. */
const CalculatedAnswer = ({ field, worked, joined, look, frame: { label, ...note } }) => (
  <Card
    role='group'
    aria-label={label}
    style={[styles.card, joined && [styles.joined, { marginTop: -look.gap - theme.radius }]]}
  >
    <Detail inline label={label} value={describeAnswer(field, worked)} />
    <FieldNote {...note} />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: theme.space.md },
  joined: { paddingTop: 2, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});

export default CalculatedAnswer;
