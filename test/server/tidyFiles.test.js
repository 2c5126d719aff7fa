import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { keepEdits } from '../../src/models/keptEdits.js';
import { writeLocalValue } from '../../src/models/localValues.js';
import { keepEdit } from '../../src/services/recordForms.js';
import { deleteRecord } from '../../src/services/records.js';
import tidyFiles from '../../src/services/tidyFiles.js';
import { createAdmin, openDevice } from '../support/people.js';
import { startServer } from '../support/server.js';
import { photoBytes, photoRow, plantFarm, recordRow } from '../sync/farm.js';

const server = await startServer();
after(server.close);

test('only the files of photos that nothing needs are removed', async () => {
  const device = await openDevice(await createAdmin(server.url), { packStore: { list: () => [] } });
  const { plot, version } = await plantFarm(device);
  const names = new Map();
  const keep = async (name) => {
    const { hash } = await device.photoFiles.keep(photoBytes(name).bytes);
    names.set(hash, name);
    return hash;
  };
  const addRecord = () =>
    device.write((tx) => tx.save('records', recordRow(device, version, plot.id)));
  const add = async (name, { id }) => {
    const row = photoRow(device, id, await keep(name));
    return device.write((tx) => tx.save('photos', row));
  };
  const remove = (...photos) =>
    device.write((tx) =>
      tx.remove(
        'photos',
        photos.map(({ id }) => id),
      ),
    );
  const left = async () => {
    await tidyFiles(device);
    return (await device.photoFiles.list())
      .map((hash) => names.get(hash))
      .sort()
      .join(', ');
  };

  const [record, trashed] = [await addRecord(), await addRecord()];
  await add('shown', record);
  await add('trashed', trashed);
  const removed = [await add('removed', record), await add('shown', record)];
  const copied = await add('kept edit', record);
  await keep('never saved');
  const note = (key, value) => device.db.transaction((tx) => writeLocalValue(tx, key, value));
  await note('downloaded', null);
  assert.match(await left(), /never saved/, 'nothing goes during the first download');
  await note('downloaded', true);

  await device.sync();
  await deleteRecord(device, trashed.id);
  await remove(...removed, copied);
  await device.db.transaction((tx) =>
    keepEdits(tx, [{ table: 'photos', kind: 'overwritten', row: copied }]),
  );
  await keepEdit(device, record.id, { photos: [{ hash: await keep('unfinished edit') }] });
  await add('unsent', record);
  assert.equal(await left(), 'kept edit, removed, shown, trashed, unfinished edit, unsent');

  await device.sync();
  assert.equal(await left(), 'kept edit, shown, trashed, unfinished edit, unsent');
});
