import fs from 'node:fs';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { answerOf } from '../../rules/forms/build.js';
import { describeAnswer } from '../../src/i18n/answers.js';
import { readRecord } from '../../src/models/recordDetail.js';
import { photoAddress } from '../../src/services/photos.js';
import { publishTemplate } from '../../src/services/templates.js';
import { calculated, field, number, q } from '../support/formFields.js';
import { createAdmin, openDevice } from '../support/people.js';
import { PICTURE, seedFields } from '../support/records.js';
import { at } from '../support/shapes.js';
import { launch, press, signIn, type, withServer } from './harness.js';
import { CachesDirectoryPath } from './standIns/files.js';
import { denyLocation, setFix } from './standIns/geolocation.js';
import { tapMap } from './standIns/webView.js';

// Every input draws this line under itself, so it tells which fields were drawn again.
const mockDrawn = new Set();
jest.mock('../../src/components/FieldNote.js', () => {
  const { default: FieldNote } = jest.requireActual('../../src/components/FieldNote.js');
  return (props) => {
    mockDrawn.add(props.hint);
    return FieldNote(props);
  };
});

const server = withServer();

const begin = async (fields) => {
  const admin = await createAdmin(server.url);
  const device = await openDevice(admin);
  const places = await seedFields(device);
  await publishTemplate(device, { name: 'Test form', category: 'custom', fields });
  await device.sync();
  await signIn(admin);
  await press('Records', 'tab');
  await press('New record');
  await press(/Test form/);
  const arrived = (status) =>
    waitFor(async () => {
      await device.sync();
      const row = await device.db.get('SELECT id FROM records WHERE status = ?', [status]);
      return readRecord(device.db, row.id);
    });
  return { device, arrived, ...places };
};

test('a keystroke draws only the fields that it affects', async () => {
  const helped = (key) => number(key, 'kg', { help: `help ${key}`, min: -5 });
  await begin([
    ...Array.from({ length: 20 }, (_, i) => helped(`n${i}`)),
    { ...calculated('copy', answerOf('n3'), 'kg'), help: 'help copy' },
  ]);
  expect(await screen.findByLabelText('n3')).toHaveProp('keyboardType', 'numbers-and-punctuation');
  mockDrawn.clear();
  await type('n3', '1,5');
  await screen.findByText(describeAnswer(number('copy'), q(1.5, 'kg')));
  await screen.findByRole('button', { name: 'Discard draft' });
  expect([...mockDrawn].filter((hint) => /^help/.test(hint)).sort()).toEqual([
    'help copy',
    'help n3',
  ]);
});

test('GPS names the field; answers outlive a kill at the camera; a photo outlives the cache', async () => {
  setFix(at(50, 50), 3);
  const { device, arrived, north } = await begin([field('pest', 'text'), field('leaf', 'photo')]);
  await screen.findByRole('button', { name: 'Field or asset: North' });
  await type('pest', 'Aphid');
  launchCamera.mockReturnValueOnce(new Promise(() => {}));
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  await arrived('draft');
  screen.unmount();

  launch();
  await press('Records', 'tab');
  await press(/Test form/);
  expect(await screen.findByLabelText('pest')).toHaveDisplayValue('Aphid');
  launchCamera.mockResolvedValueOnce({ errorCode: 'permission' });
  await press('Camera');
  await screen.findByText(/camera is not allowed/);

  const cached = `${CachesDirectoryPath}/my leaf.png`;
  fs.writeFileSync(cached, PICTURE);
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri: `file://${encodeURI(cached)}` }] });
  await press('Gallery');
  await screen.findByRole('button', { name: 'leaf, photo 1' });
  fs.rmSync(cached);
  await press('Submit');

  const { record, photos } = await arrived('submitted');
  expect(record).toMatchObject({ assetId: north.id, accuracyM: 3, lat: at(50, 50)[1] });
  await waitFor(() => photoAddress(device, photos[0].hash));
  expect(await device.photoFiles.read(photos[0].hash)).toEqual(PICTURE);
});

test('with location refused, a tap on the map sets the place', async () => {
  denyLocation();
  const { arrived } = await begin([field('spot', 'location', { required: true })]);
  await screen.findByText(/Location is not allowed/);
  fireEvent.press(within(screen.getByLabelText('spot')).getByRole('button', { name: 'On map' }));
  await tapMap([-93.6, 42]);
  await press('Use this place');
  await press('Submit');
  const { record } = await arrived('submitted');
  expect(record).toMatchObject({ lat: null, values: { spot: { lon: -93.6, lat: 42 } } });
});
