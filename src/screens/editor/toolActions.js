import { holdsFields } from '../../../rules/edits/details.js';
import { countPoints, movePoint, removePath, removePoint } from '../../../rules/edits/outline.js';
import { activeOutline, chooseTool, editOutline, placePoint } from '../../../rules/edits/steps.js';
import { startWalk, WALK_LIMITS_M } from '../../../rules/edits/walk.js';
import { confirm, showNotice } from '../../components/notices.js';
import { formatLength } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { keepInView } from './camera.js';

const POOR_FIX_M = WALK_LIMITS_M.at(-1);

// Each tool's icon, the kinds of shape that it works on, and whether it needs one first.
const TOOLS = {
  move: ['cursor-move', ['polygon', 'line'], true],
  hole: ['vector-difference-ab', ['polygon'], true],
  part: ['shape-polygon-plus', ['polygon', 'line'], true],
  split: ['content-cut', ['polygon'], true],
  merge: ['vector-union', ['polygon'], true],
  pivot: ['circle-slice-6', ['polygon'], false],
  plots: ['view-grid-outline', ['polygon'], false],
};

const action = (name, icon, enabled, onPress) => ({
  icon,
  title: t(`editor_do_${name}`),
  disabled: !enabled,
  onPress,
});

const explained = (name, ...rest) => ({
  ...action(name, ...rest),
  detail: t(`editor_about_${name}`),
});

/** Places a point at a GPS fix, after a question if the fix is poor. */
export const placeAtFix = async ({ editor, map, unitSystem }, { position, accuracyM }) => {
  const accuracy = formatLength(accuracyM, unitSystem);
  const question = {
    title: t('editor_poor_fix', { accuracy }),
    action: t('editor_place_anyway'),
    destructive: false,
  };
  if (accuracyM > POOR_FIX_M && !(await confirm(question))) return;
  editor.edit((step) => placePoint(step, position));
  keepInView(map, [position]);
  showNotice(t('editor_placed_at_me', { accuracy }));
};

const walkActions = ({ editor, unitSystem }) => {
  const { paused, limitM } = editor.walk;
  const change = (patch) => () => editor.setWalk((walk) => ({ ...walk, ...patch }));
  const nextLimit = WALK_LIMITS_M[WALK_LIMITS_M.indexOf(limitM) + 1] ?? WALK_LIMITS_M[0];
  return [
    action(
      paused ? 'resume' : 'pause',
      paused ? 'play' : 'pause',
      true,
      change({ paused: !paused }),
    ),
    {
      icon: 'target',
      title: t('editor_walk_limit', { accuracy: formatLength(limitM, unitSystem) }),
      onPress: change({ limitM: nextLimit }),
    },
  ];
};

/** The toolbar's `quick` and `more` actions for the editor as it stands. */
export const toolActions = (context) => {
  const { editor, map, neighbours, unitSystem, locate, openSheet } = context;
  const { step, edit, walk, asset } = editor;
  const { kind, selected, paths, open } = activeOutline(step);
  const placing = !walk && step.tool !== 'move' && step.tool !== 'merge';
  const hasPoint = placing && selected;
  const change = (how) =>
    edit((current) => editOutline(current, (outline) => how(outline, outline.selected)));
  const atCrosshair = (use) => () => {
    const view = map.view();
    if (view) use(neighbours.snap({ ...view, position: view.center }) ?? view.center);
  };

  const quick = [
    action(
      'add',
      'plus-thick',
      placing,
      atCrosshair((position) => edit((current) => placePoint(current, position))),
    ),
    action('gps', 'map-marker-radius-outline', placing && !locate.isPending, () => locate.mutate()),
    step.layout
      ? action('size', 'tune-variant', true, () => openSheet('layout'))
      : action('delete', 'minus-thick', hasPoint, () => change(removePoint)),
    {
      ...action(
        'snap',
        neighbours.snapping ? 'magnet-on' : 'magnet',
        true,
        neighbours.toggleSnapping,
      ),
      checked: neighbours.snapping,
    },
  ];
  const tools = Object.entries(TOOLS)
    .filter(([, [, kinds]]) => kinds.includes(step.shape.kind))
    .map(([tool, [icon, , needsShape]]) => {
      const ready = !walk && step.tool === 'draw' && (!needsShape || countPoints(step.shape) > 0);
      const allowed = !(holdsFields(asset) && ['split', 'merge'].includes(tool));
      return explained(tool, icon, ready && allowed, () =>
        edit((current) => chooseTool(current, tool, unitSystem)),
      );
    });
  const more = [
    explained('type', 'keyboard-outline', placing, () => openSheet('coordinates')),
    step.shape.kind !== 'point' &&
      explained(open === null ? 'rewalk' : 'walk', 'walk', placing && kind !== 'point', () =>
        editor.setWalk(startWalk()),
      ),
    ...tools,
    explained(
      'nudge',
      'crosshairs',
      hasPoint,
      atCrosshair((to) => change((outline, place) => movePoint(outline, place, to))),
    ),
    explained('remove', 'vector-polyline-remove', hasPoint && paths.length > 1, () =>
      change((outline, { path }) => removePath(outline, path)),
    ),
  ].filter(Boolean);
  return { quick: walk ? walkActions(context) : quick, more };
};
