import { newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { isManager } from '../../rules/roles.js';

const CURSOR = /^([0-9a-f]{1,8})\.(all|own)\.(\d{1,10})$/;

const scopeOf = (member) => (isManager(member) ? 'all' : 'own');

/** A place in an organisation's commit order, with the epoch and the rights that it was reached under. */
export const writeCursor = (org, member, seq) => `${org.epoch}.${scopeOf(member)}.${seq}`;

/**
 * Reads a cursor as `{ seq, restart }`. One that no longer holds starts from the beginning, and
 * `restart` says why: the server was `restored`, or the member's `role` reads different rows.
 */
export const readCursor = (org, member, cursor) => {
  if (!cursor || cursor === '0') return { seq: 0, restart: null };
  const [, epoch, scope, seq] = CURSOR.exec(cursor) ?? [];
  if (!epoch) throw new Problem('bad_request');
  // A place past the end means that the files were put back without the restore command.
  if (epoch !== org.epoch || Number(seq) > org.seq) return { seq: 0, restart: 'restored' };
  if (scope !== scopeOf(member)) return { seq: 0, restart: 'role' };
  return { seq: Number(seq), restart: null };
};

/** Call on a database just restored from a backup: every device then compares all that it holds. */
export const startNewEpoch = (db, now = Date.now()) =>
  db.transaction().execute(async (trx) => {
    const epoch = { epoch: newId().slice(0, 8), restoredAt: new Date(now).toISOString() };
    await trx.updateTable('orgs').set(epoch).execute();
    // Rows come back with the stamps that the server gave them, which must not pass for repeats.
    await trx.updateTable('rows').set({ receipts: '{}' }).execute();
  });
