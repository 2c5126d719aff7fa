import { splitPolygon } from '../../rules/edits/split.js';
import { newId } from '../../rules/ids.js';
import { pinSpot } from '../../rules/pins.js';
import { DAY_MS } from '../../rules/seasons/days.js';
import { listAssets } from '../../src/models/assets.js';
import { dropRows, findRow, selectRows, storeRows } from '../../src/models/rows.js';
import { createAsset, moveAsset } from '../../src/services/assets.js';
import { saveShape, saveShapes } from '../../src/services/shapes.js';
import { publishTemplate } from '../../src/services/templates.js';
import { recordRow } from '../sync/farm.js';
import { field as question, number, q } from './formFields.js';
import { at, rectangle } from './shapes.js';

const BEGINNING = Date.UTC(2024, 0, 1);
const crop = question('crop', 'text', { meaning: 'crop' });
const FORMS = {
  planting: [crop],
  harvest: [crop, question('final', 'yesNo', { meaning: 'finalHarvest' })],
  chemical: [number('wait', 'd', { meaning: 'reentryInterval' })],
  scouting: [question('note', 'text')],
};

/** The rows of a table, in the order stored. */
export const everyRow = (db, table, where = 'true') =>
  selectRows(db, table, `SELECT * FROM ${table} WHERE ${where} ORDER BY rowid`);

/** A farm whose `step()` does one of the things that may happen to it, as `random` picks. */
export const busyFarm = async (device, random) => {
  const { db, write } = device;
  const pick = (list) => list[Math.floor(random() * list.length)];
  const metres = () => (random() - 0.5) * pick([100, 1500, 12_000]);
  const fields = () => listAssets(db, { levels: ['field'] });
  const anyRecord = async () => pick(await everyRow(db, 'records', 'deleted = 0'));
  const farms = [];
  for (const name of ['A', 'B']) farms.push(await createAsset(device, { name, level: 'farm' }));
  const versions = [];
  for (const [category, questions] of Object.entries(FORMS)) {
    versions.push(await publishTemplate(device, { name: category, category, fields: questions }));
  }
  const outline = () => rectangle(0, 0, 200, 100, at(metres(), metres()));
  const details = async () => {
    const [lon, lat] = random() < 0.3 ? [null, null] : at(metres(), metres());
    const status = random() < 0.1 ? 'draft' : 'submitted';
    return recordRow(device, pick(versions), pick([...(await fields()), ...farms, {}]).id, {
      lon,
      lat,
      status,
      capturedAt: new Date(BEGINNING + Math.floor(random() * 1000) * DAY_MS).toISOString(),
      values: { crop: pick(['Corn', 'Wheat']), final: true, wait: q(pick([1, 300]), 'd') },
    });
  };
  const deletions = [];
  const onField = (act) => async () => {
    const field = pick(await fields());
    if (field) await act(await findRow(db, 'assets', field.id));
  };
  const onRecord = (act) => async () => {
    const [record, other] = [await anyRecord(), await details()];
    if (record) await write((tx) => act(tx, record, other));
  };
  const add = async () => {
    const rows = [await details(), await details(), await details()];
    await write((tx) => tx.save('records', rows));
  };
  const draw = () =>
    saveShape(device, {
      name: 'Field',
      featureType: 'boundary',
      parentId: pick(farms).id,
      geometry: outline(),
    });
  const steps = [
    ...[add, add, add, draw],
    onRecord((tx, { id }, other) => tx.save('records', { ...other, id })),
    onRecord(async (tx, { id }) => deletions.push(await tx.remove('records', [id]))),
    () => deletions.length && write((tx) => tx.restore(deletions.shift())),
    onField(async ({ id }) => deletions.push(await write((tx) => tx.remove('assets', [id])))),
    onField(({ id, level }) => moveAsset(device, { id, level, parentId: pick(farms).id })),
    onField(({ id }) => write((tx) => tx.save('assets', { id, geometry: outline() }))),
    onField(({ id, parentId, geometry }) => {
      const [lon, lat] = pinSpot(geometry);
      const cut = [lat - 1, lat + 1].map((end) => [lon, end]);
      const shapes = splitPolygon(geometry, cut).map((piece) => ({
        name: 'Part',
        geometry: piece,
      }));
      return saveShapes(device, { shapes, featureType: 'boundary', parentId, replaces: [id] });
    }),
    // As a pull stores and drops rows.
    onRecord((tx, record, other) => {
      const rows = [record.id, newId()].map((id) => ({ ...record, ...other, id }));
      return storeRows(tx, 'records', JSON.stringify(rows));
    }),
    onRecord((tx, { id }) => dropRows(tx, 'records', [id])),
    onField(({ id }) => write((tx) => dropRows(tx, 'assets', [id]))),
  ];
  return { step: () => pick(steps)(), pick };
};
