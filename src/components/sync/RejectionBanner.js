import { useRejection } from '../../hooks/useSync.js';
import { describeReason } from '../../i18n/syncItems.js';
import Banner from '../Banner.js';

/** Why the server refused a row, for that row's own screen; nothing if it did not. */
const RejectionBanner = ({ table, id }) => {
  const reason = useRejection(table, id);
  if (!reason) return null;
  return <Banner tone='error' message={describeReason({ kind: 'rejected', reason }).join('\n')} />;
};

export default RejectionBanner;
