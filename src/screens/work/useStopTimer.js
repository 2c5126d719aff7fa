import { isLong } from '../../../rules/timers.js';
import { showNotice } from '../../components/notices.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { formatMinutes } from '../../i18n/measures.js';
import { stopTimer } from '../../services/work.js';

/** The mutation that stops this member's timer and says how long it ran. */
const useStopTimer = () =>
  useAction(stopTimer, {
    onSuccess: (entry) =>
      entry &&
      showNotice(
        t(isLong(entry) ? 'work_logged_long' : 'work_logged', {
          time: formatMinutes(entry.minutes),
        }),
      ),
  });

export default useStopTimer;
