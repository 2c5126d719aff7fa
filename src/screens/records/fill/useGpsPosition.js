import { useEffect } from 'react';
import { locationOf } from '../../../components/fields/LocationField.js';
import useLocation from '../../../hooks/useLocation.js';

/** While `enabled`, gives the record each fix that is better than its last. Returns the GPS status. */
const useGpsPosition = ({ getValues, setValue }, enabled) => {
  const { fix, status } = useLocation({ enabled, ask: true });
  useEffect(() => {
    if (fix && !(getValues('position')?.accuracyM <= fix.accuracyM)) {
      setValue('position', locationOf(fix));
    }
  }, [fix, getValues, setValue]);
  return status;
};

export default useGpsPosition;
