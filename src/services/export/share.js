import moment from 'moment';
import { findRow } from '../../models/rows.js';
import { startFile } from '../../platform/documents.js';
import sharePdf from '../../platform/pdf.js';
import theme from '../../themes/theme.js';
import { writeCsv } from './csv.js';
import { nameFilter } from './filterName.js';
import { writeGeoJson } from './geoJson.js';
import { readSummary } from './summary.js';
import { summaryBody, summaryStyles } from './summaryPage.js';

const TEXT_FORMATS = {
  csv: { mime: 'text/csv', writeTo: writeCsv },
  geojson: { mime: 'application/geo+json', writeTo: writeGeoJson },
};

// Short enough for any file system in any script, and free of what a path or an address would read.
const safeName = (text, length) =>
  [...text.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')].slice(0, length).join('').replace(/^-|-$/g, '');

/** Makes a `csv`, `geojson` or `pdf` export of a filter, and hands it to the share sheet. */
export const shareExport = async (workspace, { format, filter, ...options }) => {
  const { db, orgId, now } = workspace;
  const { name: orgName, unitSystem } = await findRow(db, 'organisations', orgId);
  const about = [safeName(orgName, 20), safeName(await nameFilter(db, filter), 38)];
  const name = [...about, moment(now()).format('YYYY-MM-DD')].filter(Boolean).join('-');
  if (format === 'pdf') {
    const body = summaryBody(await readSummary(workspace, filter));
    await sharePdf({ name, body, css: summaryStyles(theme.colors) });
    return;
  }
  const { mime, writeTo } = TEXT_FORMATS[format];
  const { write, share } = await startFile(`${name}.${format}`, mime);
  await writeTo(workspace, { ...options, filter, unitSystem, write });
  await share();
};
