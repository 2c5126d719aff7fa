import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** Keeps the screen on, since positions stop coming when it sleeps. Returns a stop. */
const keepAwake = () => {
  activateKeepAwake();
  return deactivateKeepAwake;
};

export default keepAwake;
