import { StyleSheet, View } from 'react-native';
import FieldNote from '../../../components/FieldNote.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import Text from '../../../components/Text.js';
import { sentence, titleOf } from '../../../i18n/formSentences.js';
import theme from '../../../themes/theme.js';
import { FIELD_ICONS } from '../fieldIcons.js';
import HandleRow from '../HandleRow.js';
import { summaryOf } from '../words.js';

const Line = ({ icon, text, color }) => (
  <View style={styles.line}>
    <Icon name={icon} size={18} color='muted' />
    <Text variant='small' color={color} numberOfLines={3} style={styles.words}>
      {text}
    </Text>
  </View>
);

/** A field in the outline: its label, settings, `rules` and `fault`, over a group's own fields. */
const FieldRow = ({ field, rules, fault, onOpen, onMenu, children, ...row }) => {
  const label = titleOf(field);
  const menu = (
    <IconButton
      icon='dots-vertical'
      label={sentence('builder_options_for', { label })}
      onPress={() => onMenu(field.key)}
    />
  );
  return (
    <>
      <HandleRow
        {...row}
        label={label}
        trailing={menu}
        tinted={field.type === 'section'}
        onPress={() => onOpen(field.key)}
      >
        <Text variant='strong'>{label}</Text>
        <Line icon={FIELD_ICONS[field.type]} text={summaryOf(field)} color='muted' />
        {rules.map(({ place, icon, text }) => (
          <Line key={place.join()} {...{ icon, text }} />
        ))}
        <FieldNote warning={fault} />
      </HandleRow>
      {children}
    </>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: theme.space.xs },
  words: { flex: 1 },
});

export default FieldRow;
