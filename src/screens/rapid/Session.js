import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { boundsOf } from '../../../rules/hierarchy.js';
import { newId } from '../../../rules/ids.js';
import { lastSaved, nextPoint, pointAnswers, positionOf } from '../../../rules/rapid/points.js';
import { TABLES } from '../../../rules/tables/index.js';
import { dotted } from '../../components/assetLook.js';
import Header from '../../components/Header.js';
import MapPanel from '../../components/map/MapPanel.js';
import MapView from '../../components/map/MapView.js';
import Screen from '../../components/Screen.js';
import useFillContext from '../../hooks/useFillContext.js';
import { useMe } from '../../hooks/useMembers.js';
import { useTemplateVersion } from '../../hooks/useTemplates.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { movePoint, newPoint, setEnded } from '../../services/rapid.js';
import ReentryBanner from '../seasons/ReentryBanner.js';
import DeleteSessionButton from './DeleteSessionButton.js';
import PointList from './PointList.js';
import PointSheet from './PointSheet.js';
import SessionControls from './SessionControls.js';
import useColouring from './useColouring.js';

const styleOf = ({ record, skipped }) => {
  if (record) return 'point';
  return skipped ? 'muted' : 'hollow';
};

/** A loaded session on its map. `unsaved` is the form that was open when it was interrupted. */
const Session = ({ session, asset, version, points, unsaved, keep }) => {
  const navigation = useNavigation();
  const me = useMe();
  const fillContext = useFillContext();
  const [entry, setEntry] = useState(unsaved);
  const [moving, setMoving] = useState(null);
  const entryVersion = useTemplateVersion(entry?.versionId ?? version.id);
  const colouring = useColouring(version.fields, points);
  const ending = useAction(setEnded);
  const moves = useAction(movePoint, { onSuccess: () => setMoving(null) });
  const running = !session.endedAt;
  const next = running ? nextPoint(points) : null;

  const change = (latest) => {
    setEntry(latest);
    keep(latest);
  };
  const open = (point) => {
    if (point.record) return navigation.navigate('RecordDetail', { recordId: point.record.id });
    const context = fillContext();
    const previous = lastSaved(points)?.record.values;
    return change({
      point,
      recordId: newId(),
      versionId: version.id,
      openedAt: new Date(context.now).toISOString(),
      utcOffsetMin: context.utcOffsetMin,
      ...pointAnswers(version.fields, { point, session, previous }, context),
    });
  };
  const dropping = useAction(async (_, [position, accuracyM]) =>
    open(newPoint(points, position, accuracyM)),
  );
  const drop = (...place) => dropping.mutate(place);
  const move = (id, position) => moves.mutate({ session, id, position });
  const onTap = ({ position, target }) => {
    const tapped = points.find(({ id }) => id === target?.id);
    if (moving) move(moving.id, position);
    else if (tapped) open(tapped);
    else if (running) drop(position);
  };

  const active = entry?.point ?? moving ?? next;
  const markers = useMemo(() => {
    const unstored = active && !points.some(({ id }) => id === active.id) ? [active] : [];
    return [...points, ...unstored].map((point) => ({
      id: point.id,
      position: positionOf(point),
      label: String(point.number),
      style: point.id === active?.id ? 'active' : styleOf(point),
      color: point.record ? colouring.colourOf(point) : undefined,
      draggable: running && point.id === next?.id && TABLES.rapidPoints.canWrite(me, point),
    }));
  }, [points, active, next, colouring, running, me]);

  const done = points.filter(({ record }) => record).length;
  const progress = session.gridSpacingM
    ? t('rapid_progress', { done, total: points.length })
    : done > 0 && t('rapid_point_count', { count: done });
  const list = <PointList {...{ points, colouring }} fields={version.fields} onPress={open} />;
  const controls = (
    <>
      <ReentryBanner assetId={asset.id} />
      <SessionControls
        {...{ points, next, moving }}
        onMove={setMoving}
        onOpen={open}
        onDrop={drop}
      />
    </>
  );
  const action = TABLES.rapidSessions.canWrite(me, session) && {
    label: t(running ? 'rapid_end' : 'rapid_resume'),
    onPress: () => ending.mutate({ id: session.id, ended: running }),
  };
  return (
    <Screen header={<Header title={asset.name} action={action} />}>
      <MapPanel
        title={dotted(version.name, progress)}
        summary={
          running ? (
            controls
          ) : (
            <>
              {!done && <DeleteSessionButton session={session} />}
              {list}
            </>
          )
        }
        map={
          <MapView
            fit={boundsOf(asset)}
            markers={markers}
            onTap={onTap}
            onDrag={({ phase, target, position }) => phase === 'end' && move(target.id, position)}
          />
        }
      >
        {running && points.length > 0 && list}
      </MapPanel>
      {entry && entryVersion && (
        <PointSheet
          key={entry.recordId}
          {...{ session, entry, keep }}
          version={entryVersion}
          areaHa={asset.areaHa}
          onClose={() => change(null)}
        />
      )}
    </Screen>
  );
};

export default Session;
