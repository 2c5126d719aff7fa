import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import FieldNote from './FieldNote.js';
import Text from './Text.js';

/** An input's outline, with its label set into the top border and its note below. */
const FieldFrame = ({ label, required, focused, error, warning, hint, noteId, children }) => (
  <View>
    <Text variant='small' color={error ? 'action' : 'muted'} style={styles.label}>
      {required ? `${label} *` : label}
    </Text>
    <View style={[styles.outline, focused && styles.focused, Boolean(error) && styles.wrong]}>
      {children}
    </View>
    <FieldNote id={noteId} error={error} warning={warning} hint={hint} />
  </View>
);

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: 10,
    marginBottom: -9,
    paddingHorizontal: theme.space.xs,
    borderRadius: theme.space.xs,
    backgroundColor: theme.colors.page,
  },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.control,
    borderWidth: 1,
    borderColor: theme.colors.muted,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.page,
  },
  focused: { borderColor: theme.colors.text, boxShadow: `0 0 0 1px ${theme.colors.text}` },
  wrong: { borderColor: theme.colors.action },
});

/** The style of whatever is typed or shown inside the outline. */
export const inputStyle = {
  ...theme.type.body,
  flex: 1,
  minWidth: 0,
  minHeight: theme.control - 2,
  paddingHorizontal: 14,
  color: theme.colors.text,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export default FieldFrame;
