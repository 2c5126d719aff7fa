import { useQuery, useQueryClient } from '@tanstack/react-query';
import { listInvites } from '../api/accounts.js';
import { useAction, useWorkspace } from './useWorkspace.js';

const queryKey = ['invites'];

/** The organisation's unused invites. They live only on the server. */
export const useInvites = () => {
  const workspace = useWorkspace();
  return useQuery({ queryKey, queryFn: () => listInvites(workspace), staleTime: 0 });
};

/** A mutation that makes or withdraws an invite, and then reads the list again. */
export const useInviteAction = (act, options) => {
  const queryClient = useQueryClient();
  return useAction(act, {
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    ...options,
  });
};
