import {
  findHolders,
  LAST_IMPORT,
  listImported,
  REPLACED_BY_IMPORT,
} from '../../models/imports.js';
import { readLocalValue, writeLocalValue } from '../../models/localValues.js';
import { findRows } from '../../models/rows.js';
import { readReport } from './report.js';

const PARENT_LEVELS = ['farm', 'grower'];

// An asset that was edited after the import keeps that edit, and one whose old farm has gone stays.
const putBack = async (tx, replaced) => {
  const ids = replaced.flatMap(({ was }) => [was.id, was.parentId].filter(Boolean));
  const live = (await findRows(tx, 'assets', ids)).filter(({ deleted }) => !deleted);
  const stamps = new Map(live.map(({ id, updatedAt }) => [id, updatedAt]));
  const untouched = replaced.filter(
    ({ was, updatedAt }) =>
      stamps.get(was.id) <= updatedAt && (!was.parentId || stamps.has(was.parentId)),
  );
  await tx.save(
    'assets',
    untouched.map(({ was }) => was),
  );
  await tx.remove(
    'earlierShapes',
    untouched.flatMap(({ earlierShapeId }) => earlierShapeId ?? []),
  );
  return replaced.length - untouched.length;
};

/**
 * Undoes the last import. What it made goes to the trash as one deletion, except growers and farms
 * that now hold other things; what it updated is put back. Gives how many updates were `kept`.
 */
const undoImport = (workspace, importId) =>
  workspace.write(async (tx) => {
    await readReport(tx, importId);
    const kept = await putBack(tx, await readLocalValue(tx, REPLACED_BY_IMPORT));
    const made = await listImported(tx, importId);
    const idsWhere = (test) => made.filter(({ level }) => test(level)).map(({ id }) => id);
    const deletionId = await tx.remove(
      'assets',
      idsWhere((level) => !PARENT_LEVELS.includes(level)),
    );
    for (const parentLevel of PARENT_LEVELS) {
      const ids = idsWhere((level) => level === parentLevel);
      const holders = new Set(await findHolders(tx, ids));
      await tx.remove(
        'assets',
        ids.filter((id) => !holders.has(id)),
        deletionId,
      );
    }
    await writeLocalValue(tx, LAST_IMPORT, null);
    await writeLocalValue(tx, REPLACED_BY_IMPORT, null);
    return { kept };
  });

export default undoImport;
