// What a simulated member does on a device. Each takes `(tx, turn)`; see simulation.js for `turn`.
import { isAdmin, isManager } from '../../rules/roles.js';
import { selectRows } from '../../src/models/rows.js';
import { fieldRow, FORM, photoBytes, photoRow, recordRow, timeRow, workRow } from './farm.js';

const anyRow = async (tx, { pick }, table, condition = 'true') =>
  pick(await selectRows(tx, table, `SELECT * FROM ${table} WHERE ${condition} ORDER BY id`));

const anyAlive = (tx, turn, table, condition = 'true') =>
  anyRow(tx, turn, table, `deleted = 0 AND ${condition}`);

const anyField = (tx, turn) => anyAlive(tx, turn, 'assets', "level = 'field'");

// Now and then a member tries what their role forbids, as one does who was demoted while offline.
const mayManage = ({ me, chance }) => isManager(me) || chance(0.05);

const anyRecord = (tx, turn) =>
  anyAlive(tx, turn, 'records', mayManage(turn) ? 'true' : `authorId = '${turn.me.id}'`);

const addRecord = async (tx, turn) => {
  const [version, plot] = [await anyAlive(tx, turn, 'templateVersions'), await anyField(tx, turn)];
  if (!version || !plot) return;
  const ph = { value: turn.chance(0.05) ? 20 : 7, unit: null };
  const status = turn.chance(0.3) ? 'draft' : 'submitted';
  const fields = { id: turn.newId(), status, values: { note: turn.mark(), ph } };
  turn.wrote('records', await tx.save('records', recordRow(turn.device, version, plot.id, fields)));
};

const editRecord = async (tx, turn) => {
  const record = await anyRecord(tx, turn);
  if (!record) return;
  const status = turn.chance(0.5) ? 'submitted' : record.status;
  const assetId = turn.chance(0.2) ? (await anyField(tx, turn))?.id : null;
  const patch = { status, assetId: assetId ?? record.assetId, values: { note: turn.mark() } };
  turn.wrote('records', await tx.save('records', { id: record.id, ...patch }), record);
};

const addPhoto = async (tx, turn) => {
  const record = await anyRecord(tx, turn);
  if (!record) return;
  const { bytes, hash } = photoBytes(turn.mark());
  turn.device.photoFiles.keep(hash, bytes);
  await tx.save('photos', { id: turn.newId(), ...photoRow(turn.device, record.id, hash) });
};

const deleteRecord = async (tx, turn) => {
  const record = await anyRecord(tx, turn);
  if (record) await tx.remove('records', [record.id]);
};

const addAsset = async (tx, turn) => {
  if (!mayManage(turn)) return;
  const farm = turn.chance(0.7) && (await anyAlive(tx, turn, 'assets', "level = 'farm'"));
  const row = farm ? fieldRow(farm.id, turn.mark()) : { level: 'farm', name: turn.mark() };
  turn.wrote('assets', await tx.save('assets', { id: turn.newId(), ...row }));
};

const editField = async (tx, turn) => {
  const plot = mayManage(turn) && (await anyField(tx, turn));
  if (!plot) return;
  const farm = turn.chance(0.5) && (await anyAlive(tx, turn, 'assets', "level = 'farm'"));
  const patch = { id: plot.id, name: turn.mark(), parentId: farm ? farm.id : plot.parentId };
  turn.wrote('assets', await tx.save('assets', patch), plot);
};

const deleteAsset = async (tx, turn) => {
  const asset = mayManage(turn) && (await anyAlive(tx, turn, 'assets'));
  if (asset) await tx.remove('assets', [asset.id]);
};

const restore = async (tx, turn) => {
  const table = turn.pick(['assets', 'records']);
  const row = mayManage(turn) && (await anyRow(tx, turn, table, 'deleted = 1'));
  if (row) await tx.restore(row.deletionId);
};

const publish = async (tx, turn) => {
  const template = isAdmin(turn.me) && (await anyAlive(tx, turn, 'templates'));
  if (!template) return;
  const { latest } = await tx.get('SELECT max(version) AS latest FROM templateVersions');
  await tx.save('templateVersions', {
    ...FORM,
    id: turn.newId(),
    templateId: template.id,
    version: latest + 1,
    publishedAt: new Date(turn.device.now()).toISOString(),
  });
};

const assignWork = async (tx, turn) => {
  if (!isManager(turn.me)) return;
  const assigneeMemberIds = turn.memberIds.filter(() => turn.chance(0.4));
  const order = turn.chance(0.6) && (await anyAlive(tx, turn, 'workOrders'));
  const fields = { id: turn.newId(), assetId: (await anyField(tx, turn))?.id };
  await tx.save(
    'workOrders',
    order ? { id: order.id, assigneeMemberIds } : workRow(turn.device, assigneeMemberIds, fields),
  );
};

const logTime = async (tx, turn) => {
  const order = await anyAlive(tx, turn, 'workOrders');
  if (!order) return;
  const running = turn.chance(0.5) && { end: null, minutes: null };
  await tx.save('timeEntries', timeRow(turn.device, order.id, { id: turn.newId(), ...running }));
};

/** Every edit, the commoner ones several times. */
export default [
  ...[addRecord, editRecord].flatMap((edit) => Array(5).fill(edit)),
  ...[addAsset, editField, addPhoto, assignWork, logTime, restore].flatMap((edit) => [edit, edit]),
  deleteRecord,
  deleteAsset,
  publish,
];
