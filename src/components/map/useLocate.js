import { useMutation } from '@tanstack/react-query';
import Problem from '../../../rules/problem.js';
import { locationState, requestLocation } from '../../services/location.js';

const findMe = async () => {
  const fix = await requestLocation();
  if (fix) return fix;
  throw new Problem(
    locationState().status === 'denied' ? 'location_denied' : 'location_unavailable',
  );
};

/** A mutation that calls `onFound(position, fix)`, or tells the user why there is none. */
const useLocate = (onFound) =>
  useMutation({ mutationFn: findMe, onSuccess: (fix) => onFound(fix.position, fix) });

export default useLocate;
