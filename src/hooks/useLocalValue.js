import { useCallback } from 'react';
import { showProblem } from '../components/notices.js';
import { readLocalValue, writeLocalValue } from '../models/localValues.js';
import { useLocalQuery, useWorkspace } from './useWorkspace.js';

/** `[value, keep]` for a value on this device only: undefined while it loads, null if unset. */
const useLocalValue = (key) => {
  const { db } = useWorkspace();
  const read = () => readLocalValue(db, key);
  const { data } = useLocalQuery(['localValue', key], [`localValues:${key}`], read);
  const keep = useCallback(
    (value) => db.transaction((tx) => writeLocalValue(tx, key, value)).catch(showProblem),
    [db, key],
  );
  return [data, keep];
};

export default useLocalValue;
