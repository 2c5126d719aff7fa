// What must hold when a simulation has settled. Each check throws if it does not.
import assert from 'node:assert/strict';
import { isManager } from '../../rules/roles.js';
import { TABLES } from '../../rules/tables/index.js';
import { hasPhoto, photoPath } from '../../server/store/photoFiles.js';
import { selectRows } from '../../src/models/rows.js';
import { ITEM_KINDS, listItems } from '../../src/models/syncItems.js';

/** The unique text that each simulated edit leaves in its row. */
export const markOf = (row) => row.values?.note ?? row.name;

const serverRows = async (db, orgId) => {
  const tables = Object.fromEntries(Object.keys(TABLES).map((table) => [table, new Map()]));
  const stored = await db.selectFrom('rows').selectAll().where('orgId', '=', orgId).execute();
  for (const { tableName, id, body } of stored) tables[tableName].set(id, JSON.parse(body));
  return tables;
};

// Worked out from the tables' own rules, apart from the audiences that the server stores.
const reads = (tables, member, table, row) => {
  const { canRead, followsParent, refs, under } = TABLES[table];
  if (isManager(member) || canRead(member, row)) return true;
  const above = refs[under[0]];
  return followsParent && reads(tables, member, above, tables[above].get(row[under[0]]));
};

const checkConverged = async (tables, { db, memberId }) => {
  assert.deepEqual(await listItems(db, 'pending'), []);
  const member = tables.members.get(memberId);
  for (const table of Object.keys(TABLES)) {
    const here = await selectRows(
      db,
      table,
      `SELECT * FROM ${table} WHERE id NOT IN (SELECT rowId FROM outbox WHERE tableName = ?)`,
      [table],
    );
    const readable = [...tables[table]].filter(([, row]) => reads(tables, member, table, row));
    assert.deepEqual(new Map(here.map((row) => [row.id, row])), new Map(readable), table);
  }
};

const checkRules = (tables) => {
  for (const { name, refs, under } of Object.values(TABLES)) {
    for (const row of tables[name].values()) {
      for (const [field, target] of Object.entries(refs)) {
        const linked = [row[field] ?? []].flat().map((id) => tables[target].get(id));
        assert.ok(linked.every(Boolean), `${name}.${field} points at a stored row`);
        const isOrphan = !row.deleted && under.includes(field) && linked[0]?.deleted;
        assert.ok(!isOrphan, `no row of ${name} lives under a deleted one`);
      }
    }
  }
  const isUnique = (values) => new Set(values).size === values.length;
  assert.ok(isUnique([...tables.templateVersions.values()].map(({ version }) => version)));
  const running = [...tables.timeEntries.values()].filter(({ end, deleted }) => !end && !deleted);
  assert.ok(isUnique(running.map(({ memberId }) => memberId)), 'one timer runs for each member');
};

const keptOn = async ({ db }) => {
  const items = await Promise.all(ITEM_KINDS.map((kind) => listItems(db, kind)));
  return items.flat().map(({ row }) => row);
};

const checkNothingLost = async (tables, phones, { writes, givenUp }) => {
  const kept = new Map();
  for (const phone of phones) kept.set(phone, await keptOn(phone.device));
  for (const { table, row, phone } of writes) {
    const copies = kept.get(phone).concat(tables[table].get(row.id) ?? []);
    const isHeld = copies.some((copy) => markOf(copy) === markOf(row));
    assert.ok(isHeld || givenUp.has(markOf(row)), `edit "${markOf(row)}" of ${row.id} is lost`);
  }
};

/** Checks that all devices hold what the server does, that its rules hold, and that no edit is lost. */
export const judge = async ({ server, orgId, phones, history }) => {
  const tables = await serverRows(server.app.db, orgId);
  for (const { device } of phones) await checkConverged(tables, device);
  checkRules(tables);
  await checkNothingLost(tables, phones, history);
  for (const { hash } of tables.photos.values()) {
    assert.ok(await hasPhoto(photoPath(server.dataDir, orgId, hash)), 'each photo has its bytes');
  }
};
