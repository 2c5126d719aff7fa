import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useOnShow } from './useWorkspace.js';

/** While there is an `onBack` and the screen shows, Android's Back calls it and leaves nothing. */
const useBackButton = (onBack) => {
  const active = useOnShow() && Boolean(onBack) && Platform.OS === 'android';
  const goBack = useEffectEvent(() => onBack());
  useEffect(() => {
    if (!active) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [active]);
};

export default useBackButton;
