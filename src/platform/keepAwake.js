import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

let holders = 0;

/** Keeps the screen on, since positions and transfers stop when it sleeps. Returns a stop. */
const keepAwake = () => {
  holders += 1;
  activateKeepAwake();
  return () => {
    holders -= 1;
    if (!holders) deactivateKeepAwake();
  };
};

export default keepAwake;
