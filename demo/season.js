import { setImmediate } from 'node:timers/promises';
import moment from 'moment';
import { startingAnswers } from '../rules/forms/defaults.js';
import { selectRows } from '../src/models/rows.js';
import { savePoint, setEnded, startSession } from '../src/services/rapid.js';
import { submitRecord } from '../src/services/records.js';
import { answersFor, cropOf } from './answers.js';

/** The jobs that every field has, as `[form, days ago]`. The soybeans are in, and one field was just sprayed. */
const mainJobs = (index) => {
  const planted = 140 - (index % 12);
  return [
    ['planting', planted],
    ['fertiliser', planted - 1],
    ['stand', planted - 21],
    ['spray', planted - 30],
    ...(cropOf(index).crop === 'Soybean' ? [['grain', 3 + (index % 7)]] : []),
    ...(index === 2 ? [['spray', 1]] : []),
  ];
};

const VISITS = ['pest', 'pest', 'pest', 'pest', 'irrigation', 'irrigation'];

/** Records exactly `count` jobs: each field's main ones, a soil grid, then visits all round. */
const recordSeason = async (demo, count) => {
  const { devices, forms, fields, between, pick, ago, onProgress } = demo;
  const answers = answersFor(demo);
  let left = count;

  const formFor = (device, form, at, job) => {
    left -= 1;
    const { id, fields: questions } = forms[form];
    const date = moment(at).format('YYYY-MM-DD');
    const values = {
      ...startingAnswers(questions, { now: Date.parse(at), memberId: device.memberId }),
      ...answers[form]({ ...job, at, date }),
    };
    return { templateVersionId: id, values, capturedAt: at };
  };

  const record = async (index, form, days) => {
    if (left % 100 === 0) {
      onProgress(1 - left / count);
      // SQLite never waits here, so without a pause sockets and Ctrl-C would go unheard.
      await setImmediate();
    }
    const field = fields[index];
    const device = ['stand', 'pest'].includes(form) ? devices.manager : devices.worker;
    // Every field covers the middle of its box.
    const within = (low, high) => between(low * 0.75 + high * 0.25, low * 0.25 + high * 0.75, 6);
    return submitRecord(device, {
      ...formFor(device, form, ago(days, between(9, 17, 1)), { field, index, late: days < 60 }),
      assetId: field.id,
      lon: within(field.west, field.east),
      lat: within(field.south, field.north),
      accuracyM: between(3, 8),
    });
  };

  const sampleSoil = async ({ worker }) => {
    const plan = { assetId: fields[0].id, templateId: forms.soil.templateId, gridSpacingM: 150 };
    const session = await startSession(worker, { ...plan, mode: 'soil' });
    const points = await selectRows(worker.db, 'rapidPoints', 'SELECT * FROM rapidPoints');
    for (const point of points.slice(0, left)) {
      const at = ago(1, 8 + point.number / 4);
      await savePoint(worker, { session, point, ...formFor(worker, 'soil', at, { point }) });
    }
    await setEnded(worker, { id: session.id, ended: true });
  };

  for (const index of fields.keys()) {
    for (const job of mainJobs(index).slice(0, left)) await record(index, ...job);
  }
  if (left) await sampleSoil(devices);
  while (left) await record(left % fields.length, pick(VISITS), between(12, 115));
};

export default recordSeason;
