import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { openDeviceWorkspace } from '../services/workspace.js';
import { useApi } from './useApi.js';

// A database must have closed before it opens again, as when the same user signs straight back in.
let lastClosed = Promise.resolve();

/** Opens a member's workspace while mounted, and refreshes the queries that each commit touches. */
const useOpenWorkspace = (orgId, memberId) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const [state, setState] = useState({});

  useEffect(() => {
    const opening = lastClosed.then(() => openDeviceWorkspace({ api, orgId, memberId }));
    opening.then(
      (workspace) => {
        workspace.db.subscribe((touched) => {
          const filter = {
            predicate: ({ meta }) => Boolean(meta?.tables?.some((table) => touched.has(table))),
          };
          // A first read that is still under way would otherwise end as fresh, with the old rows.
          queryClient.cancelQueries(filter);
          queryClient.invalidateQueries(filter);
        });
        setState({ workspace });
      },
      (error) => setState({ error }),
    );
    return () => {
      queryClient.clear();
      lastClosed = Promise.allSettled([opening.then(({ db }) => db.close())]);
    };
  }, [api, orgId, memberId, queryClient]);

  return state;
};

export default useOpenWorkspace;
