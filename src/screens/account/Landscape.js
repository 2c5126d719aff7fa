import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import theme from '../../themes/theme.js';

const { page, text, action, success } = theme.colors;
const [WIDTH, HEIGHT] = [1200, 160];

/** Fields under the sky band, with a pin on one: the picture above Sign-in. */
const Landscape = () => {
  const { width, height } = useWindowDimensions();
  // A lower picture than its own proportions allow would lose the top of the pin.
  const least = (width * HEIGHT) / WIDTH;
  return (
    <Svg
      aria-hidden
      width='100%'
      height={Math.max(least, height * 0.2)}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio='xMidYMax slice'
    >
      <Circle cx={716} cy={62} r={24} fill={page} />
      <Path d='M0 110Q300 60 560 92T1200 84V160H0Z' fill='#7CBF6B' />
      <Path d='M470 83Q520 86 560 92Q620 100 690 101L640 160H380Z' fill='#F2C14E' />
      <Path d='M0 150Q380 104 640 128T1200 112V160H0Z' fill={success} />
      <Path
        d='M495 86l-32 34M525 89l-28 31M555 92l-24 29M585 96l-21 27M615 99l-19 26M645 101l-18 26'
        stroke={page}
        strokeOpacity={0.6}
        strokeWidth={2}
      />
      <Path
        d='M570 108c-14-18-20-28-20-38a20 20 0 0 1 40 0c0 10-6 20-20 38Z'
        fill={action}
        stroke={page}
        strokeWidth={3}
      />
      <Circle cx={570} cy={70} r={7} fill={page} />
      <Path d='M0 159H1200' stroke={text} strokeWidth={2} />
    </Svg>
  );
};

export default Landscape;
