import { photoAddress } from '../services/photos.js';
import { useLocalQuery, useWorkspace } from './useWorkspace.js';

// The signal may return, or the device that took the photo may finish its upload.
const RETRY_MS = 10_000;

/** A query for the address of a photo, which keeps trying while it is on show. */
const usePhotoAddress = (hash) => {
  const workspace = useWorkspace();
  return useLocalQuery(['photo', hash], [], () => photoAddress(workspace, hash), {
    throwOnError: false,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });
};

export default usePhotoAddress;
