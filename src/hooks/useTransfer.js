import { skipToken, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import keepAwake from '../platform/keepAwake.js';
import { useAction } from './useWorkspace.js';

/**
 * A long upload or download, `act(workspace, { signal, onProgress })`, with the screen kept on. It goes
 * on after its screen is left, and is found again by `name`. `progress` is undefined until it begins.
 */
const useTransfer = (name, act, options) => {
  const client = useQueryClient();
  const key = ['transfer', name];
  const { data: progress } = useQuery({ queryKey: key, queryFn: skipToken });
  const [controller] = useMutationState({
    filters: { mutationKey: key, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const transfer = async (workspace, { signal }) => {
    const letSleep = keepAwake();
    const onProgress = (share) => client.setQueryData(key, Math.floor(share * 100) / 100);
    client.setQueryData(key, null);
    try {
      await act(workspace, { signal, onProgress });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      letSleep();
    }
  };
  // Once its screen is left, react-query looks every `gcTime` whether a mutation has ended.
  const { mutate, error } = useAction(transfer, { mutationKey: key, gcTime: 1000, ...options });
  return {
    running: Boolean(controller),
    progress: progress ?? undefined,
    error,
    start: () => mutate(new AbortController()),
    cancel: () => controller.abort(),
  };
};

export default useTransfer;
