import { isGoodFix } from '../../../rules/edits/walk.js';
import { dotted } from '../../components/assetLook.js';
import Banner from '../../components/Banner.js';
import useLocation from '../../hooks/useLocation.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatLength } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

/** Whether a walk is being recorded, how accurate the fixes are, and how many were dropped. */
const WalkStatus = ({ walk }) => {
  const { fix, status } = useLocation();
  const accuracy = formatLength(fix?.accuracyM, useUnitSystem());
  const stateOf = () => {
    if (status === 'denied') return ['error', t('problem_location_denied')];
    if (walk.paused) return ['info', t('editor_walk_paused')];
    if (!fix) return ['warning', t('editor_walk_waiting')];
    return isGoodFix(walk, fix)
      ? ['success', t('editor_walk_recording', { accuracy })]
      : ['warning', t('editor_walk_poor', { accuracy })];
  };
  const [tone, state] = stateOf();
  const dropped = walk.dropped > 0 && t('editor_walk_dropped', { count: walk.dropped });
  return <Banner tone={tone} message={dotted(state, dropped)} style={theme.shadow} />;
};

export default WalkStatus;
