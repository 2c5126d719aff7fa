import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ApiContext } from '../hooks/useApi.js';
import { setLanguage } from '../i18n/i18n.js';
import watchConnection from '../platform/connection.js';
import { sessionExpired } from '../redux/account.js';
import { connectionChanged } from '../redux/connection.js';
import CreateOrganisationScreen from '../screens/account/CreateOrganisationScreen.js';
import OrganisationPickerScreen from '../screens/account/OrganisationPickerScreen.js';
import SignInScreen from '../screens/account/SignInScreen.js';
import { connectTo } from '../services/account.js';
import Frame from './Frame.js';
import WorkspaceGate from './WorkspaceGate.js';

const WITH_ORGANISATIONS = {
  OrganisationPicker: OrganisationPickerScreen,
  CreateOrganisation: CreateOrganisationScreen,
};
const WITH_NONE = { FirstOrganisation: CreateOrganisationScreen };

const SignedIn = ({ account: { serverUrl, organisations, orgId }, language }) => {
  const dispatch = useDispatch();
  const api = useMemo(
    () => connectTo(serverUrl, () => dispatch(sessionExpired())),
    [serverUrl, dispatch],
  );
  const chosen = organisations.find(({ id }) => id === orgId);
  return (
    <ApiContext value={api}>
      {chosen ? (
        <WorkspaceGate key={orgId} orgId={orgId} memberId={chosen.memberId} language={language} />
      ) : (
        <Frame screens={organisations.length ? WITH_ORGANISATIONS : WITH_NONE} />
      )}
    </ApiContext>
  );
};

/** Watches the connection, and picks between sign-in, the organisations and the open one. */
const Root = () => {
  const dispatch = useDispatch();
  const account = useSelector((state) => state.account);
  const language = useSelector((state) => state.settings.language);
  setLanguage(language);
  useEffect(() => watchConnection((online) => dispatch(connectionChanged(online))), [dispatch]);
  return account.user ? (
    <SignedIn key={account.user.id} account={account} language={language} />
  ) : (
    <SignInScreen />
  );
};

export default Root;
