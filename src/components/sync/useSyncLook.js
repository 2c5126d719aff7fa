import { useSelector } from 'react-redux';
import { useSyncCounts } from '../../hooks/useSync.js';
import { t } from '../../i18n/i18n.js';
import { selectOnline } from '../../redux/connection.js';

const LOOKS = {
  attention: { icon: 'cloud-alert', tone: 'error' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  failing: { icon: 'cloud-alert-outline', tone: 'warning' },
  pending: { icon: 'cloud-upload-outline', tone: 'info' },
  working: { icon: 'cloud-sync-outline', tone: 'info' },
  done: { icon: 'cloud-check-outline', tone: 'success' },
};

const stateOf = ({ online, problem, running, progress, attention, pending }) => {
  if (attention) return 'attention';
  if (!online) return 'offline';
  if (problem) return 'failing';
  if (pending) return running ? 'working' : 'pending';
  return progress === null ? 'done' : 'working';
};

const linkOf = ({ online, problem }) => {
  if (!online) return 'offline';
  return ['unreachable', 'timeout'].includes(problem?.code) ? 'no_server' : 'online';
};

/** The state of sync as the header and the sheet show it; undefined while it loads. */
const useSyncLook = () => {
  const status = useSelector(({ syncStatus }) => syncStatus);
  const online = useSelector(selectOnline);
  const counts = useSyncCounts();
  if (!counts) return undefined;
  const { pending, ...others } = counts;
  const attention = Object.values(others).reduce((sum, count) => sum + count, 0);
  const facts = { ...status, online, pending, attention };
  const state = stateOf(facts);
  return {
    ...facts,
    ...LOOKS[state],
    counts,
    link: t(`sync_${linkOf(facts)}`),
    headline: t(`sync_state_${state}`, { count: attention || pending }),
  };
};

export default useSyncLook;
