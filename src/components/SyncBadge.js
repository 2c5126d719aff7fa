import { t } from '../i18n/i18n.js';
import Badge from './Badge.js';

/** Marks a row that the server lacks. `state` comes from `useUnsynced`. */
const SyncBadge = ({ state }) => {
  if (!state) return null;
  return state === 'rejected' ? (
    <Badge tone='error' icon='cloud-alert' label={t('sync_rejected')} />
  ) : (
    <Badge tone='warning' icon='cloud-upload-outline' label={t('sync_pending')} />
  );
};

export default SyncBadge;
