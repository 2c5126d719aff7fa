import { useWindowDimensions } from 'react-native';
import useTextScale from './useTextScale.js';

// In points at the usual text size: the least width that has room for two columns of words.
const TWO_COLUMNS_FROM = 270;

/** Whether text is so large for this screen that what stands side by side must be stacked. */
const useLargeText = () => useWindowDimensions().width / useTextScale() < TWO_COLUMNS_FROM;

export default useLargeText;
