import { act, screen, waitFor } from '@testing-library/react-native';
import { listOrganisations, signIn } from '../../src/api/accounts.js';
import { listRecords } from '../../src/models/records.js';
import { clientOf, newAccount, openDevice } from '../support/people.js';
import { at } from '../support/shapes.js';
import { launch, press, type, withServer } from './harness.js';
import { setConnected } from './standIns/netinfo.js';
import { mapScene, tapMap } from './standIns/webView.js';

const server = withServer();

const createOrganisation = async (account) => {
  await press('New here? Create an account');
  await type('Server address', server.url);
  await type('Your name', account.displayName);
  await type('Email', account.email);
  await type('Password', account.password);
  await press('Create account');
  await type('Organisation name', 'North Acres');
  await press('Create organisation');
  await screen.findByText('No assets yet. Draw or import a field boundary.');
};

const drawField = async () => {
  await press('Draw polygon');
  await screen.findByRole('button', { name: 'Tools' });
  for (const corner of [at(0, 0), at(400, 0), at(400, 300), at(0, 300)]) await tapMap(corner);
  await screen.findByText('12 ha');
  await press('Save');
  await type('Name', 'North');
  await press('Farm or grower');
  await press('Add farm');
  await type('Name', 'Home Farm');
  await press('Add');
  await screen.findByRole('button', { name: 'Farm or grower: Home Farm' });
  await press('Save');
  await waitFor(() => expect(mapScene().names).toContain('North'));
};

const publishForm = async () => {
  await press('More', 'tab');
  await press('Form templates');
  await press('New template');
  await type('Template name', 'Soil test');
  await press('Add field');
  await press('Number');
  await type('Label', 'pH');
  await press('Done');
  await press('Publish');
  await press('Publish version 1');
  await screen.findByText('Custom · Version 1');
};

test('a field is drawn, a form built and filled offline, and a second device gets the record', async () => {
  const account = newAccount('Test admin');
  launch();
  await createOrganisation(account);
  await drawField();
  await publishForm();

  await act(async () => setConnected(false));
  screen.unmount();
  launch();
  await screen.findByRole('button', { name: 'Draw polygon' });
  await waitFor(() => expect(mapScene().names).toContain('North'));
  await tapMap(at(100, 100));
  await press('New record');
  await press(/Soil test/);
  await type('pH', '6,5');
  await press('Submit');
  await press('Done');
  await press('Records', 'tab');
  await screen.findByText('Pending');

  await act(async () => setConnected(true));
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  const api = clientOf(server.url);
  await signIn(api, account);
  const [{ id: orgId, memberId }] = await listOrganisations(api);
  const { db } = await openDevice({ api, orgId, memberId });
  const records = await listRecords(db, {}, 10);
  expect(records).toMatchObject([{ assetName: 'North', status: 'submitted' }]);
  expect(Object.values(records[0].values)).toEqual([{ value: 6.5, unit: null }]);
}, 300_000);
