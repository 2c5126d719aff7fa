import { useWindowDimensions } from 'react-native';

// A phone's keyboard can leave a browser's window wider than it is high.
const LEAST_WIDTH = 560;

/** Whether the screen lies on its side, so that height is scarce and bars go at the sides. */
const useLandscape = () => {
  const { width, height } = useWindowDimensions();
  return width > height && width >= LEAST_WIDTH;
};

export default useLandscape;
