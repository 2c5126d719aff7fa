import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme.js';
import FieldNote from '../FieldNote.js';
import Text from '../Text.js';

/** The label and note around a field that is answered with buttons. */
const ButtonsField = ({ label, required, error, warning, hint, children }) => (
  <View role='group' aria-label={label}>
    <View style={styles.body}>
      <Text variant='small' color={error ? 'action' : 'muted'}>
        {required ? `${label} *` : label}
      </Text>
      {children}
    </View>
    <FieldNote {...{ error, warning, hint }} />
  </View>
);

const styles = StyleSheet.create({ body: { gap: theme.space.sm } });

export default ButtonsField;
