import { StyleSheet } from 'react-native';
import theme from '../../themes/theme.js';

const ONE_LINE = ['text', 'number', 'date', 'dateTime', 'asset', 'equipment', 'person'];
// Longer labels would wrap in a half-width box, and push its outline out of line with the next.
const [HALF_LETTERS, SMALL_LETTERS] = [36, 16];

/** Whether a calculated value shares the card of the one before it. */
export const joinsCard = (field, before) =>
  field.type === 'calculated' && before?.type === 'calculated' && !before.showWhen;

/** The share of a line that a field takes in a FieldGrid. */
export const cellOf = ({ type, label, multiline, units }, { compact }) => {
  if (compact && type === 'number' && !units && label.length <= SMALL_LETTERS) return styles.small;
  const short = ONE_LINE.includes(type) && !multiline && label.length <= HALF_LETTERS;
  return short ? styles.half : styles.whole;
};

const sharing = (width) => ({ flexGrow: 1, flexShrink: 1, flexBasis: theme.withText(width) });

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: sharing(330),
  small: sharing(156),
});
