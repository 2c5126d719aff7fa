import { screen } from '@testing-library/react-native';
import { createAdmin } from '../support/people.js';
import { kml, kmlPolygon, placemark, square, zip } from '../support/shapeFiles.js';
import { press, signIn, type, withServer } from './harness.js';
import { offerFile } from './standIns/documentPicker.js';

const server = withServer();

test("a file from the phone's picker is read and imported, after one that is refused", async () => {
  await signIn(await createAdmin(server.url));
  await press(/^Import( file)?$/);
  offerFile('scan.pdf', '%PDF-1.7');
  await press('Choose file');
  await screen.findByText(/This file is PDF/);

  const farm = '<ExtendedData><Data name="Farm"><value>Río Alto</value></Data></ExtendedData>';
  offerFile(
    'my fields.kmz',
    zip({ 'doc.kml': kml(placemark('Peña', farm + kmlPolygon(square(0, 0)))) }),
  );
  await press('Choose file');
  await screen.findByText('Peña');
  await press('Import 1 shape');
  expect(await screen.findByText('1 asset created')).toBeVisible();
});

test('a picked file is read again once its coordinate system is named', async () => {
  await signIn(await createAdmin(server.url));
  await press(/^Import( file)?$/);
  offerFile('well.geojson', JSON.stringify({ type: 'Point', coordinates: [450_000, 4_650_000] }));
  await press('Choose file');
  await press('EPSG code', 'radio');
  await type('EPSG code', '32615');
  await press('Show on map');
  expect(await screen.findByText(/Placed in EPSG:32615/)).toBeVisible();
});
