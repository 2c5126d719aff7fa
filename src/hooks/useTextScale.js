import { useWindowDimensions } from 'react-native';

/** How many times its usual size the user's text is. */
const useTextScale = () => useWindowDimensions().fontScale;

export default useTextScale;
