import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../components/notices.js';

/** Asks before unsaved typing is left behind. Returns a function that goes back without asking. */
const useLeaveGuard = (unsaved) => {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
    navigation.goBack();
  };
};

export default useLeaveGuard;
