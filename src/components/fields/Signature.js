import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import theme from '../../themes/theme.js';

/** Draws a signature to fit its box. */
const Signature = ({ label, value: { path, width, height }, style = styles.small }) => (
  <View role='img' aria-label={label} style={style}>
    <Svg width='100%' height='100%' viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={path}
        fill='none'
        stroke={theme.colors.text}
        strokeWidth={2.5}
        strokeLinecap='round'
        strokeLinejoin='round'
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({ small: { width: 200, height: 110 } });

export default Signature;
