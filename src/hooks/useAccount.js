import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { listOrganisations } from '../api/accounts.js';
import { organisationChosen, organisationsListed, signedOut } from '../redux/account.js';
import { useApi } from './useApi.js';

/** Signs out. This device's data, pending work included, stays for the same user's return. */
export const useSignOut = () => {
  const api = useApi();
  const dispatch = useDispatch();
  return useMutation({ mutationFn: () => api.signOut(), onSettled: () => dispatch(signedOut()) });
};

/** A mutation that runs `gain(api, input)`, which creates or joins an organisation, and opens it. */
export const useGainOrganisation = (gain) => {
  const api = useApi();
  const dispatch = useDispatch();
  return useMutation({
    meta: { shownInPlace: true },
    mutationFn: async (input) => {
      const { id, orgId = id } = await gain(api, input);
      const organisations = await listOrganisations(api);
      dispatch(organisationChosen(orgId));
      dispatch(organisationsListed(organisations));
    },
  });
};
