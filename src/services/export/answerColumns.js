import { isBlank } from '../../../rules/forms/answers.js';
import { answerType } from '../../../rules/forms/fields.js';
import { placesOf } from '../../../rules/records/paths.js';
import { describeAnswer, rowTitle } from '../../i18n/answers.js';
import { t } from '../../i18n/i18n.js';

/** An instant on the clock of the place where a record was made, as spreadsheets read it. */
export const localTime = (instant, { utcOffsetMin }) =>
  new Date(Date.parse(instant) + utcOffsetMin * 60_000)
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');

/** The label of a place from `placesOf`, with its row if it is in a repeating group. */
export const placeLabel = ({ field, group, row }) =>
  group ? `${rowTitle(group, row)}: ${field.label}` : field.label;

const figure = ({ value }) => value;
const unit = ({ unit: name }) => name;
const nameOf = (id, record, directory) => directory.get(id)?.name;

// The cells of each type of answer, as `[the text key that ends its heading, its reader]`.
const CELLS = {
  number: [
    [null, figure],
    ['export_col_unit', unit],
  ],
  dateTime: [[null, localTime]],
  multiChoice: [[null, (options) => options.join('; ')]],
  photo: [[null, (ids) => ids.length]],
  location: [
    ['export_col_lat', ({ lat }) => lat],
    ['export_col_lon', ({ lon }) => lon],
  ],
  asset: [[null, nameOf]],
  equipment: [[null, nameOf]],
  person: [[null, nameOf]],
  sensor: [
    [null, figure],
    ['export_col_unit', unit],
    ['export_col_sensor', ({ sensorId }, ...context) => nameOf(sensorId, ...context)],
    ['export_col_read_at', ({ at }, record) => at && localTime(at, record)],
  ],
};

const cellsOf = (field) => {
  const type = answerType(field);
  if (type === 'number' && !field.unit) return [[null, figure]];
  if (['yesNo', 'signature'].includes(type))
    return [[null, (answer) => describeAnswer(field, answer)]];
  return CELLS[type] ?? [[null, (answer) => answer]];
};

const answerAt = (values, { field, group, row }) =>
  (group ? values[group.key]?.[row] : values)?.[field.key];

/**
 * The answers of some form versions as columns: `{ headings, readers }`, where `readers` maps a
 * version's id to its `[column, read(record)]` pairs. A column follows a field's key, so it survives
 * a new label or order, and takes the newest label. Fields that were removed come last.
 */
export const answerColumns = ({ versions, mostRows }, directory) => {
  const newestFirst = [...versions].sort((a, b) => b.version - a.version);
  const newest = newestFirst
    .filter(
      ({ templateId }, i) => newestFirst.findIndex((each) => each.templateId === templateId) === i,
    )
    .sort((a, b) => a.name.localeCompare(b.name));
  const columns = new Map();
  const headings = [];
  const readers = new Map();
  for (const { templateId, name } of newest) {
    const prefix = newest.length > 1 ? `${name}: ` : '';
    const rowCount = ({ key }) => mostRows.get(`${templateId} ${key}`) ?? 0;
    for (const version of newestFirst.filter((each) => each.templateId === templateId)) {
      const cells = placesOf(version.fields, {}, rowCount).flatMap((place) =>
        cellsOf(place.field).map(([ending, read]) => {
          const id = `${templateId} ${place.path} ${answerType(place.field)} ${ending}`;
          const heading = `${prefix}${placeLabel(place)}${ending ? ` (${t(ending)})` : ''}`;
          if (!columns.has(id)) columns.set(id, headings.push(heading) - 1);
          const cellOf = (record) => {
            const answer = answerAt(record.values, place);
            return isBlank(answer) ? null : read(answer, record, directory);
          };
          return [columns.get(id), cellOf];
        }),
      );
      readers.set(version.id, cells);
    }
  }
  return { headings, readers };
};
