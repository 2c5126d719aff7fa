import { Pressable, StyleSheet } from 'react-native';

/** What lies around a sheet. A tap on it closes the sheet. */
const Scrim = ({ onPress }) => (
  <Pressable aria-hidden accessible={false} style={StyleSheet.absoluteFill} onPress={onPress} />
);

export default Scrim;
