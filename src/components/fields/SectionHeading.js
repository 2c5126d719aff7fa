import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme.js';
import FieldNote from '../FieldNote.js';
import Text from '../Text.js';

const SectionHeading = ({ frame: { label, hint } }) => (
  <View style={styles.heading}>
    <Text role='heading' aria-level={2} variant='heading'>
      {label}
    </Text>
    <FieldNote hint={hint} />
  </View>
);

const styles = StyleSheet.create({ heading: { marginTop: theme.space.sm } });

export default SectionHeading;
