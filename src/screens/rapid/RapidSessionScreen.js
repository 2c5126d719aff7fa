import EmptyState from '../../components/EmptyState.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import useLocalValue from '../../hooks/useLocalValue.js';
import { usePoints } from '../../hooks/useRapid.js';
import { useLatestVersion } from '../../hooks/useTemplates.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import Session from './Session.js';

const RapidSessionScreen = ({ route }) => {
  const { sessionId } = route.params;
  const session = useRow('rapidSessions', sessionId);
  const asset = useRow('assets', session?.assetId);
  const version = useLatestVersion(session?.templateId);
  const points = usePoints(sessionId);
  const [unsaved, keep] = useLocalValue(`rapidEntry:${sessionId}`);
  const gone = session === null || session?.deleted;
  if (!gone && asset && version && points && unsaved !== undefined) {
    return <Session key={sessionId} {...{ session, asset, version, points, unsaved, keep }} />;
  }
  return (
    <Page title={t('more_rapid')}>
      {gone ? <EmptyState message={t('rapid_gone')} /> : <Loading />}
    </Page>
  );
};

export default RapidSessionScreen;
