import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { geometryOf } from '../../../rules/edits/outline.js';
import {
  activeOutline,
  applyTool,
  editOutline,
  savesResult,
  stepOf,
} from '../../../rules/edits/steps.js';
import { finishWalk } from '../../../rules/edits/walk.js';
import { measure } from '../../../rules/geometry/measure.js';
import { boundsOf } from '../../../rules/hierarchy.js';
import ActionSheet from '../../components/ActionSheet.js';
import { dotted, sizeLabel } from '../../components/assetLook.js';
import Button from '../../components/Button.js';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import showOnMap from '../../components/map/showOnMap.js';
import useLocate from '../../components/map/useLocate.js';
import { showNotice } from '../../components/notices.js';
import Screen from '../../components/Screen.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import { boxAroundShapes, keepInView, showLayout } from './camera.js';
import CoordinatesSheet from './CoordinatesSheet.js';
import LayoutSheet from './LayoutSheet.js';
import SaveSheet from './SaveSheet.js';
import { placeAtFix, toolActions } from './toolActions.js';
import Toolbar from './Toolbar.js';
import useEditor from './useEditor.js';
import useNeighbours from './useNeighbours.js';
import useOverlaps from './useOverlaps.js';
import useSaving from './useSaving.js';
import useWalk, { discardWalk } from './useWalk.js';
import Workbench from './Workbench.js';

const boxAround = (step) =>
  [step.shape, activeOutline(step)]
    .map((outline) => boundsOf(measure(geometryOf(outline))))
    .find(Boolean);

const titleOf = ({ step, walk, details }) => {
  if (walk) return t('editor_do_walk');
  if (step.tool !== 'draw') return t(`editor_do_${step.tool}`);
  return details.draw.names[0] || t(`editor_new_${step.shape.kind}`);
};

/** The editor for what `openShape` read. */
const ShapeEditor = ({ start }) => {
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const [map, setMap] = useState(null);
  const leaving = useRef(false);
  const [fit] = useState(() => boxAround(start.history.present));
  const [sheet, openSheet] = useState(null);
  const [typed, setTyped] = useState('');
  const editor = useEditor(start);
  const neighbours = useNeighbours(editor);
  const overlaps = useOverlaps(editor, neighbours.farOut);
  const { step, walk, edit, undo, redo } = editor;
  const inTool = Boolean(walk) || step.tool !== 'draw';
  const closeSheet = () => openSheet(null);
  const locate = useLocate((position, fix) => placeAtFix({ editor, map, unitSystem }, fix));
  useWalk(editor, map);

  const saving = useSaving(editor, (saved, staysOpen) => {
    const [first] = saved;
    const name = dotted(first.name, sizeLabel(first, unitSystem));
    showNotice(t('editor_saved', { count: saved.length, name }));
    if (staysOpen) return;
    editor.close();
    leaving.current = true;
    // The import's report may list more shapes to mend.
    if (editor.details.imported) navigation.goBack();
    else
      showOnMap(
        navigation,
        saved.length > 1 ? { bbox: boxAroundShapes(saved) } : { assetId: first.id },
      );
  });

  const cancelTool = () => (walk ? discardWalk(editor) : edit(({ shape }) => stepOf(shape)));
  const leave = () => {
    leaving.current = true;
    navigation.goBack();
  };
  usePreventRemove(editor.hasWork, ({ data }) =>
    leaving.current ? navigation.dispatch(data.action) : openSheet('leave'),
  );
  const leaveActions = [
    {
      icon: 'content-save-outline',
      title: t('editor_keep'),
      detail: t('editor_about_keep'),
      onPress: leave,
    },
    { icon: 'delete-outline', title: t('discard'), onPress: () => editor.close().then(leave) },
  ];

  const finish = () => {
    if (walk) {
      edit((current) => editOutline(current, (outline) => finishWalk(outline, walk)));
      editor.setWalk(null);
    } else if (savesResult(step)) saving.begin();
    else edit(applyTool);
  };

  const controls = (
    <>
      <IconButton icon='undo' label={t('undo')} disabled={!undo} onPress={undo} />
      <IconButton icon='redo' label={t('redo')} disabled={!redo} onPress={redo} />
      {inTool && (
        <IconButton icon='close' color='action' label={t('cancel')} onPress={cancelTool} />
      )}
    </>
  );

  return (
    <Screen header={<Header title={titleOf(editor)} right={controls} />}>
      <Workbench
        {...{ editor, fit, neighbours, saving }}
        overlaps={saving.overlaps ?? overlaps}
        mapRef={setMap}
        toolbar={
          <Toolbar {...toolActions({ editor, map, neighbours, unitSystem, locate, openSheet })} />
        }
        mainButton={
          <Button
            label={t(
              !walk && savesResult(step) ? 'save' : `editor_finish_${walk ? 'walk' : step.tool}`,
            )}
            busy={saving.surveying}
            style={styles.main}
            onPress={finish}
          />
        }
      />
      {saving.review && <SaveSheet editor={editor} saving={saving} />}
      {sheet === 'leave' && (
        <ActionSheet title={t('editor_leave')} actions={leaveActions} onClose={closeSheet} />
      )}
      {sheet === 'coordinates' && (
        <CoordinatesSheet
          editor={editor}
          text={typed}
          onText={setTyped}
          onPlaced={(positions) => keepInView(map, positions)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'layout' && (
        <LayoutSheet
          step={step}
          onApply={(layout) =>
            showLayout(
              map,
              edit((current) => ({ ...current, layout })),
            )
          }
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ main: { minWidth: 96, maxWidth: '45%' } });

export default ShapeEditor;
