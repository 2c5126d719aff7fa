import { StyleSheet, View } from 'react-native';
import { describeAnswer } from '../../i18n/answers.js';
import theme from '../../themes/theme.js';
import Card from '../Card.js';
import Detail from '../Detail.js';
import FieldNote from '../FieldNote.js';

/** A figure that the form works out, in the unit that the form names. */
const CalculatedAnswer = ({ field, worked, frame: { label, error, warning, hint } }) => (
  <View>
    <Card role='group' aria-label={label} style={styles.card}>
      <Detail inline label={label} value={describeAnswer(field, worked)} />
    </Card>
    <FieldNote {...{ error, warning, hint }} />
  </View>
);

const styles = StyleSheet.create({ card: { padding: theme.space.md } });

export default CalculatedAnswer;
