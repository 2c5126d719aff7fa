import Page from '../../components/Page.js';
import ProgressBar from '../../components/ProgressBar.js';
import { t } from '../../i18n/i18n.js';

const FirstDownloadScreen = () => (
  <Page title={t('sync_first_download')}>
    <ProgressBar label={t('sync_first_download')} />
  </Page>
);

export default FirstDownloadScreen;
