import Banner from '../../components/Banner.js';
import { useLocalQuery } from '../../hooks/useWorkspace.js';
import { describeProblem, t } from '../../i18n/i18n.js';
import { listItems, SYNC_TABLES } from '../../models/syncItems.js';

/** Why the server refused a record or an edit of it; nothing if it did not. */
const RejectionBanner = ({ recordId }) => {
  const read = async (db) =>
    (await listItems(db, 'rejected')).find(({ rowId }) => rowId === recordId)?.reason;
  const { data: reason } = useLocalQuery(['rejection', recordId], SYNC_TABLES, read);
  if (!reason) return null;
  const why = describeProblem({ code: reason.code, details: reason });
  return <Banner tone='error' message={t('record_rejected', { why })} />;
};

export default RejectionBanner;
