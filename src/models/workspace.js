import { newId } from '../../rules/ids.js';
import { withChanges } from './changes.js';
import { openDatabase } from './database.js';
import { readLocalValue, writeLocalValue } from './localValues.js';

/**
 * One user's data for one organisation on this device, with what services need to work on it.
 * `ports` are passed through: `api`, `now` and the platform's file stores.
 */
export const openWorkspace = async ({ driver, orgId, memberId, now = Date.now, ...ports }) => {
  const db = await openDatabase(driver);
  const deviceId = await db.transaction(async (tx) => {
    const id = (await readLocalValue(tx, 'deviceId')) ?? newId();
    await writeLocalValue(tx, 'deviceId', id);
    return id;
  });
  return {
    ...ports,
    db,
    orgId,
    memberId,
    deviceId,
    now,
    /** Runs `work(tx)` in one transaction whose `save`, `remove` and `restore` are synced. */
    write: (work) => db.transaction((tx) => work(withChanges(tx, { orgId, deviceId, now }))),
  };
};
