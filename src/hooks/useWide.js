import { useWindowDimensions } from 'react-native';
import theme from '../themes/theme.js';

/** Whether there is room for a panel beside the main content, as on a tablet. */
const useWide = () => useWindowDimensions().width >= theme.wideFrom;

export default useWide;
