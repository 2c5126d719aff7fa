import FaultBoundary from '../components/FaultBoundary.js';
import Loading from '../components/Loading.js';
import useLocalValue from '../hooks/useLocalValue.js';
import { useMe, useOrganisation } from '../hooks/useMembers.js';
import useOpenWorkspace from '../hooks/useOpenWorkspace.js';
import { SyncContext, useSyncRunner } from '../hooks/useSync.js';
import { useWorkspace, WorkspaceContext } from '../hooks/useWorkspace.js';
import OpenFailedScreen from '../screens/account/OpenFailedScreen.js';
import FirstDownloadScreen from '../screens/sync/FirstDownloadScreen.js';
import Frame from './Frame.js';
import { DETAILS, FLOWS } from './routes.js';
import Tabs from './Tabs.js';

// Details are here too, so that a flow can open one.
const SCREENS = { Tabs, ...FLOWS, ...DETAILS };

const Downloaded = ({ language }) => {
  const [downloaded] = useLocalValue('downloaded');
  const [me, organisation] = [useMe(), useOrganisation()];
  if (downloaded === null) return <FirstDownloadScreen />;
  return downloaded && me && organisation ? (
    <Frame language={language} screens={SCREENS} />
  ) : (
    <Loading />
  );
};

const Synced = ({ children }) => (
  <SyncContext value={useSyncRunner(useWorkspace())}>{children}</SyncContext>
);

/** Opens the organisation's database, keeps it in sync, and shows the tabs after the first download. */
const WorkspaceGate = ({ orgId, memberId, language }) => {
  const { workspace, error } = useOpenWorkspace(orgId, memberId);
  if (error) return <OpenFailedScreen error={error} />;
  if (!workspace) return <Loading />;
  return (
    <WorkspaceContext value={workspace}>
      <FaultBoundary>
        <Synced>
          <Downloaded language={language} />
        </Synced>
      </FaultBoundary>
    </WorkspaceContext>
  );
};

export default WorkspaceGate;
