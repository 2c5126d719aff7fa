import { useSyncNow } from '../hooks/useSync.js';
import { t } from '../i18n/i18n.js';
import IconButton from './IconButton.js';

const SyncIndicator = () => (
  <IconButton icon='cloud-sync-outline' label={t('sync_now')} onPress={useSyncNow()} />
);

export default SyncIndicator;
