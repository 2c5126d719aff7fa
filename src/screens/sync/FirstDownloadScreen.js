import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Page from '../../components/Page.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import ProgressBar from '../../components/ProgressBar.js';
import Text from '../../components/Text.js';
import { useSyncNow } from '../../hooks/useSync.js';
import { t } from '../../i18n/i18n.js';
import { organisationChosen } from '../../redux/account.js';
import { selectOnline } from '../../redux/connection.js';

/** Shown until this device has the organisation's data. A stopped download goes on where it was. */
const FirstDownloadScreen = () => {
  const dispatch = useDispatch();
  const syncNow = useSyncNow();
  const online = useSelector(selectOnline);
  const { running, progress, problem } = useSelector(({ syncStatus }) => syncStatus);
  const stopped = !online || (Boolean(problem) && progress === null);
  return (
    <Page
      title={t('sync_first_download')}
      onBack={() => dispatch(organisationChosen(null))}
      footer={stopped && <Button label={t('retry')} busy={running} onPress={syncNow} />}
    >
      <EmptyState
        icon={stopped ? 'cloud-alert-outline' : 'cloud-download-outline'}
        message={t(stopped ? 'sync_first_stopped' : 'sync_first_lead')}
      />
      {!online && <Banner tone='warning' message={t('sync_first_offline')} />}
      {online && stopped && <ProblemBanner error={problem} />}
      {!stopped && (
        <ProgressBar label={t('sync_first_download')} progress={progress ?? undefined} />
      )}
      {!stopped && progress !== null && (
        <Text color='muted'>{t('sync_percent', { percent: Math.floor(progress * 100) })}</Text>
      )}
    </Page>
  );
};

export default FirstDownloadScreen;
