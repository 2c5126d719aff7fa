import moment from 'moment';
import { useWorkspace } from './useWorkspace.js';

/** A function that gives the `context` for a form's starting answers, as of the moment it is called. */
const useFillContext = () => {
  const { memberId, now } = useWorkspace();
  return () => ({ now: now(), utcOffsetMin: moment(now()).utcOffset(), memberId });
};

export default useFillContext;
