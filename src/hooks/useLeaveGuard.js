import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../components/notices.js';
import { t } from '../i18n/i18n.js';

/** Asks before unsaved typing is left behind. Returns a function that goes back without asking. */
const useLeaveGuard = (unsaved) => {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('leave_title'),
      message: t('leave_message'),
      action: t('discard'),
      cancel: t('keep_editing'),
    };
    if (released.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
    navigation.goBack();
  };
};

export default useLeaveGuard;
