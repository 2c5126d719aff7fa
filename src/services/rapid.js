import { contains } from '../../rules/geometry/hit.js';
import { newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { MOST_POINTS, planGrid } from '../../rules/rapid/grid.js';
import { findRow } from '../models/rows.js';
import { submitRecord } from './records.js';

/** Starts a session, `{ assetId, templateId, mode, gridSpacingM? }`, and stores its grid's points. */
export const startSession = ({ write, memberId: authorId, now }, input) =>
  write(async (tx) => {
    const { geometry } = await findRow(tx, 'assets', input.assetId);
    const grid = input.gridSpacingM ? planGrid(geometry, input.gridSpacingM) : [];
    const startedAt = new Date(now()).toISOString();
    const session = await tx.save('rapidSessions', { ...input, authorId, startedAt });
    await tx.save(
      'rapidPoints',
      grid.map(([lon, lat], i) => ({ sessionId: session.id, authorId, number: i + 1, lon, lat })),
    );
    return session;
  });

/** Ends a session, or takes it up again. */
export const setEnded = ({ write, now }, { id, ended }) =>
  write((tx) =>
    tx.save('rapidSessions', { id, endedAt: ended ? new Date(now()).toISOString() : null }),
  );

/** The point that follows a session's `points`, at a position. It is stored once its form is saved. */
export const newPoint = (points, [lon, lat], accuracyM = null) => {
  if (points.length >= MOST_POINTS) throw new Problem('rapid_full');
  const number = Math.max(0, ...points.map((point) => point.number)) + 1;
  return { id: newId(), number, lon, lat, accuracyM };
};

/** Submits a point's form, storing the point too if it is new. Saving twice edits the one record. */
export const savePoint = async (workspace, { session, point, recordId, ...form }) => {
  const { id: pointId, number, lon, lat, accuracyM } = point;
  const sessionId = session.id;
  await workspace.write(async (tx) => {
    const stored = await findRow(tx, 'rapidPoints', pointId);
    if (stored) return;
    const authorId = workspace.memberId;
    await tx.save('rapidPoints', { id: pointId, sessionId, authorId, number, lon, lat });
  });
  const place = { assetId: session.assetId, sessionId, pointId, lon, lat, accuracyM };
  return submitRecord(workspace, { ...form, ...place, id: recordId });
};

/** Skips a planned point, or brings it back. */
export const skipPoint = ({ write }, { id, skipped }) =>
  write((tx) => tx.save('rapidPoints', { id, skipped }));

/** Moves a planned point, which must stay inside the boundary. */
export const movePoint = ({ write }, { session, id, position }) =>
  write(async (tx) => {
    const { geometry } = await findRow(tx, 'assets', session.assetId);
    if (session.gridSpacingM && !contains(geometry, position)) throw new Problem('rapid_outside');
    return tx.save('rapidPoints', { id, lon: position[0], lat: position[1] });
  });
