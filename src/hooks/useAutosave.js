import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import createAutosave from '../services/autosave.js';

/**
 * `[autosave, error]` for a screen's unsaved typing. `save` is read once. Nothing is left waiting
 * when the screen closes, or when the app leaves the foreground, where timers stop.
 */
const useAutosave = (save) => {
  const [error, setError] = useState(null);
  const [autosave] = useState(() => createAutosave(save, setError));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', autosave.flush);
    return () => {
      subscription.remove();
      autosave.flush();
    };
  }, [autosave]);
  return [autosave, error];
};

export default useAutosave;
