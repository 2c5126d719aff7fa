import { StyleSheet } from 'react-native';
import { countPoints, emptyOutline } from '../../../rules/edits/outline.js';
import { activeOutline, originOf, stepOf } from '../../../rules/edits/steps.js';
import Banner from '../../components/Banner.js';
import Chips from '../../components/Chips.js';
import OverMap from '../../components/map/OverMap.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import OverlapCard from './OverlapCard.js';
import WalkStatus from './WalkStatus.js';
import { describeOverlaps, describeRefusal } from './wording.js';

const KINDS = ['polygon', 'line', 'point'];

// A hint leaves once it has been followed, to give the map back.
const hintOf = ({ step, shapeChanged }, farOut) => {
  const { tool, shape, merged } = step;
  const points = countPoints(activeOutline(step));
  if (farOut && !points) return 'editor_hint_zoom';
  if (originOf(step)) return `editor_hint_${tool}_placed`;
  if (tool === 'move' || tool === 'merge') return !merged.length && `editor_hint_${tool}`;
  if (!points) return `editor_hint_${tool === 'draw' ? shape.kind : tool}`;
  return (
    tool === 'draw' &&
    !shapeChanged &&
    `editor_hint_edit_${shape.kind === 'point' ? 'point' : 'path'}`
  );
};

const bannerOf = (editor, warning, farOut) => {
  if (editor.refusal) {
    const reason = describeRefusal(editor.refusal);
    return {
      tone: 'error',
      message: editor.refusal.onSave ? t('editor_not_saved', { reason }) : reason,
    };
  }
  if (warning) return { tone: 'warning', message: warning };
  const hint = !editor.walk && hintOf(editor, farOut);
  return hint && { message: t(hint) };
};

/** What to do next, or what is wrong, over the top of the map. */
const Guidance = ({ editor, fault, overlaps, saving, farOut }) => {
  const { asset, step, walk, edit } = editor;
  const unitSystem = useUnitSystem();
  const warning = fault
    ? t(`shape_fault_${fault.kind}`)
    : overlaps && describeOverlaps(overlaps, unitSystem);
  const banner = (editor.refusal || !saving.overlaps) && bannerOf(editor, warning, farOut);
  // A feature that was added in the tree has no kind of shape yet.
  const choosesKind =
    asset?.level === 'feature' &&
    !asset.geometry &&
    step.tool === 'draw' &&
    !countPoints(step.shape);
  return (
    <OverMap>
      {walk && <WalkStatus walk={walk} />}
      {saving.overlaps && <OverlapCard saving={saving} />}
      {banner && <Banner {...banner} style={styles.banner} />}
      {choosesKind && (
        <Chips
          hideLabel
          label={t('editor_kind')}
          options={KINDS.map((value) => ({ value, label: t(`editor_kind_${value}`) }))}
          value={step.shape.kind}
          onChange={(kind) => edit(() => stepOf(emptyOutline(kind)))}
        />
      )}
    </OverMap>
  );
};

const styles = StyleSheet.create({
  banner: { ...theme.shadow, pointerEvents: 'none' },
});

export default Guidance;
