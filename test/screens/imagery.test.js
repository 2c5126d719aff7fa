import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { HOME_TILE, mbtiles, tileAt } from '../support/mbtiles.js';
import { createAdmin } from '../support/people.js';
import { launch, press, signIn, withServer } from './harness.js';
import { offerFile } from './standIns/documentPicker.js';
import { CachesDirectoryPath, DocumentDirectoryPath } from './standIns/files.js';
import { holdNextTransfer } from './standIns/transfers.js';
import { askApp } from './standIns/webView.js';

const server = withServer();

const openImagery = async () => {
  await press('More', 'tab');
  await press(/Offline imagery/);
};

const pressAndHold = async (name) => {
  await screen.findByRole('button', { name });
  const held = holdNextTransfer();
  await press(name);
  return held;
};

test('a pack goes up and down after cancelled and broken tries, and is drawn from the file', async () => {
  const admin = await createAdmin(server.url);
  const folder = `${DocumentDirectoryPath}/tiles-${admin.memberId}`;
  await signIn(admin);
  await openImagery();

  offerFile('June.mbtiles', 'not a pack');
  await press('Add imagery');
  await screen.findByText(/not a whole PMTiles/);
  offerFile('June.mbtiles', mbtiles(1));
  await pressAndHold('Add imagery');
  await press('Cancel');
  await waitFor(() => expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]));
  await press('Add imagery');

  await pressAndHold('Download June');
  await press('Back');
  await press(/Offline imagery/);
  await press('Cancel the download of June');
  const cut = await pressAndHold('Download June');
  cut();
  await screen.findByText(/cannot be reached/);
  await screen.findByRole('button', { name: 'Download June' });
  expect(fs.readdirSync(folder)).toEqual([]);
  await press('Download June');
  await screen.findByText('On this device');

  const [[id], [z, x, y]] = [fs.readdirSync(folder), HOME_TILE];
  expect(await askApp('tile', { id, z, x, y })).toBe(tileAt(x, y).toString('base64'));

  // As after a restore from the phone's backup, which leaves packs out.
  screen.unmount();
  fs.renameSync(`${folder}/${id}`, `${folder}/${id}.part`);
  launch();
  await openImagery();
  await screen.findByRole('button', { name: 'Download June' });
  await waitFor(() => expect(fs.readdirSync(folder)).toEqual([]));
});
