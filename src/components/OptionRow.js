import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** One tickable row. `role` is `checkbox` or `radio`; `flush` drops the side padding. */
const OptionRow = ({ role = 'checkbox', label, detail, checked, flush, ...props }) => (
  <Touchable
    role={role}
    aria-checked={checked}
    style={[styles.row, !flush && styles.padded]}
    {...props}
  >
    <Icon name={MARKS[role][Number(checked)]} color={checked ? 'text' : 'muted'} size={26} />
    <View style={styles.words}>
      <Text variant={checked ? 'strong' : 'body'}>{label}</Text>
      {Boolean(detail) && (
        <Text variant='small' color='muted'>
          {detail}
        </Text>
      )}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.control,
    paddingVertical: theme.space.sm,
  },
  padded: { paddingHorizontal: theme.space.lg },
  words: { flex: 1 },
});

export default OptionRow;
