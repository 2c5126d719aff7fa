import fs from 'node:fs';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { screen, waitFor } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { saveGddSettings, setStation } from '../../src/services/weather.js';
import { createAdmin, openDevice } from '../support/people.js';
import scoutedFarm from '../support/scoutedFarm.js';
import { press, signIn, withServer } from './harness.js';
import { offerFile } from './standIns/documentPicker.js';

const server = withServer();

const exportAs = async (format) => {
  Share.open.mockClear();
  await press(format, 'radio');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled());
  await press('Export');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  return Share.open.mock.calls[0][0];
};

test('a picked CSV fills a station, and each export reaches the share sheet as a file', async () => {
  const admin = await createAdmin(server.url);
  const office = await openDevice(admin);
  const { farm } = await scoutedFarm(office);
  await setStation(office, { assetId: farm.id, stationId: 'Hill' });
  await saveGddSettings(office, { seasonStart: '2026-05-01' });
  await office.sync();
  await signIn(admin);

  await press('More', 'tab');
  await press('Weather stations');
  await press('Import CSV');
  offerFile('hill.csv', 'Date,Max (°C),Min (°C)\n2026-05-01,28,12\n');
  await press('Choose file');
  await screen.findByText('1 row is ready');
  await press('Import');
  await press('Done');
  await screen.findByText('10 °C-days');
  await press('Back');

  await press('Dashboard');
  await screen.findByRole('img', { name: /^Chart of cumulative/ });
  await screen.findByText('Latest records');
  await press('Export');
  const csv = await exportAs('CSV');
  expect(csv.type).toBe('text/csv');
  expect(fs.readFileSync(new URL(csv.url), 'utf8')).toMatch(/^\uFEFFRecorded,.*Peña 北.*Mite/s);
  const geoJson = await exportAs('GeoJSON');
  expect(JSON.parse(fs.readFileSync(new URL(geoJson.url), 'utf8')).features).toHaveLength(6);
  generatePDF.mockImplementationOnce(async ({ fileName }) => {
    // As Android names it.
    const filePath = `${CachesDirectoryPath}/${fileName}8472619304.pdf`;
    fs.writeFileSync(filePath, '%PDF');
    return { filePath };
  });
  const pdf = await exportAs('PDF summary');
  expect(pdf.url).toMatch(/\/North-Acres-\d{4}-\d\d-\d\d\.pdf$/);
  expect(fs.readFileSync(new URL(pdf.url), 'utf8')).toBe('%PDF');
  expect(generatePDF.mock.calls[0][0].html).toMatch(/<style>.*Growing degree days.*Aphid/s);
});
