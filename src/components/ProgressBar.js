import { View } from 'react-native';
import Bar from 'react-native-progress/Bar.js';
import theme from '../themes/theme.js';

/** `progress` runs from 0 to 1; leave it out when the total is unknown. */
const ProgressBar = ({ label, progress }) => (
  <View
    accessible
    role='progressbar'
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={progress === undefined ? undefined : Math.round(progress * 100)}
  >
    <Bar
      progress={progress}
      indeterminate={progress === undefined}
      width={null}
      height={10}
      borderWidth={0}
      borderRadius={5}
      color={theme.colors.text}
      unfilledColor={theme.colors.divider}
    />
  </View>
);

export default ProgressBar;
