import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../rules/forms/schema.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import Chips from '../Chips.js';
import SelectField from '../SelectField.js';
import TextField from '../TextField.js';

// Up to about three lines of chips on a small phone; more open in a sheet.
const MOST_CHIPS = 7;
const MOST_LETTERS = 70;
// No option is blank, so this can stand for "Other".
const OTHER = '';

/** One choice, or several. With `allowOther`, one more can be typed. */
const ChoiceAnswer = ({ field, multiple, value, onChange, ...frame }) => {
  const { options: listed = [], allowOther } = field;
  const answers = [value ?? []].flat();
  const chosen = answers.filter((answer) => listed.includes(answer));
  const stored = answers.find((answer) => !listed.includes(answer));
  // Held here too, since what is typed may pass through a listed option: "Corn" before "Corn salad".
  const [typing, setTyping] = useState(null);
  const [other, ticked] = typing ? [typing.text, typing.ticked] : [stored, chosen];

  const give = (options, text) => {
    setTyping(text === undefined ? null : { text, ticked: options });
    const all = [...new Set([...options, text?.trim()])].filter(Boolean);
    onChange(multiple ? all : (all[0] ?? null));
  };
  const choose = (next) => {
    const options = [next ?? []].flat();
    give(
      options.filter((option) => option !== OTHER),
      options.includes(OTHER) ? (other ?? '') : undefined,
    );
  };

  const options = listed.map((option) => ({ value: option, label: option }));
  if (allowOther) options.push({ value: OTHER, label: t('fill_other') });
  const shown = other === undefined ? ticked : [...ticked, OTHER];
  const few = options.length <= MOST_CHIPS && listed.join('').length <= MOST_LETTERS;
  const Choices = few ? Chips : SelectField;
  return (
    <View style={styles.choice}>
      <Choices
        clearable
        {...frame}
        {...{ options, multiple }}
        value={multiple ? shown : (shown[0] ?? null)}
        onChange={choose}
      />
      {other !== undefined && (
        <TextField
          label={t('fill_other_of', { label: frame.label })}
          autoFocus={few && other === ''}
          maxLength={LIMITS.label}
          value={other}
          onChange={(text) => give(ticked, text)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ choice: { gap: theme.space.sm } });

export default ChoiceAnswer;
