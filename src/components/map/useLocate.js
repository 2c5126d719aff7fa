import { useMutation } from '@tanstack/react-query';
import Problem from '../../../rules/problem.js';
import { locationState, requestLocation } from '../../services/location.js';

const findMe = async () => {
  const fix = await requestLocation();
  if (fix) return fix.position;
  throw new Problem(locationState().status === 'denied' ? 'location_denied' : 'location_unavailable');
};

/** A mutation that gives the user's position to `onFound`, or tells them why there is none. */
const useLocate = (onFound) => useMutation({ mutationFn: findMe, onSuccess: (at) => onFound(at) });

export default useLocate;
