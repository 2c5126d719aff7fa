import { LEVELS } from '../../../rules/tables/assets.js';
import { convert, SYSTEM_UNITS } from '../../../rules/units.js';
import { describeWeatherSource } from '../../i18n/answers.js';
import { t } from '../../i18n/i18n.js';
import { answerColumns, localTime } from './answerColumns.js';

/** The levels that have a column of their own. */
export const PLACES = LEVELS.slice(0, -1);

/** The names of an asset and of those above it, by level. */
export const placeNames = (directory, assetId) => {
  const names = {};
  for (
    let asset = directory.get(assetId);
    asset && !(asset.level in names);
    asset = directory.get(asset.parentId)
  ) {
    names[asset.level] = asset.name;
  }
  return names;
};

// Twelve digits keep every typed figure, and drop the dust that converting and multiplying leave.
const tidy = (cell) =>
  typeof cell === 'number' && !Number.isInteger(cell) ? Number(cell.toPrecision(12)) : cell;

/** Headings made different from each other and from `taken`, even to a program that ignores case. */
export const distinct = (headings, taken = []) => {
  const used = new Set(taken.map((name) => name.toLowerCase()));
  return headings.map((heading) => {
    let name = heading;
    for (let copy = 2; used.has(name.toLowerCase()); copy += 1) name = `${heading} (${copy})`;
    used.add(name.toLowerCase());
    return name;
  });
};

const fixedColumns = (versions, directory, units) => {
  const forms = new Map(
    versions.map((form) => [form.id, { ...form, category: t(`category_${form.category}`) }]),
  );
  const form = (key) => (record) => forms.get(record.templateVersionId)?.[key];
  const named = (key) => (record) => directory.get(record[key])?.name;
  const column = (name, read) => [t(`export_col_${name}`), read];
  const measured = (name, read, from, to) => [
    t(`export_col_${name}`, { unit: to }),
    (record) =>
      Number.isFinite(read(record)) ? Number(convert(read(record), from, to).toFixed(4)) : null,
  ];
  const weather = (key, from, to) => measured(key, (record) => record.weather?.[key], from, to);
  return {
    before: [
      column('recorded', (record) => localTime(record.capturedAt, record)),
      column('form', form('name')),
      column('version', form('version')),
      column('category', form('category')),
      column('asset', named('assetId')),
      ...PLACES.map((level) => [t(`level_${level}`), (record, places) => places[level]]),
      measured('area', ({ areaHa }) => areaHa, 'ha', units.area),
      column('author', named('authorId')),
    ],
    after: [
      column('notes', ({ notes }) => notes),
      column('point', ({ point }) => point),
      column('lat', ({ lat }) => lat),
      column('lon', ({ lon }) => lon),
      measured('accuracy', ({ accuracyM }) => accuracyM, 'm', units.length),
      weather('tempC', '°C', units.temperature),
      weather('humidityPct', '%', '%'),
      weather('windMs', 'm/s', units.speed),
      column('weather_source', (record) => record.weather && describeWeatherSource(record.weather)),
      column('photos', ({ photoCount }) => photoCount),
      column('utc', ({ capturedAt }) => capturedAt),
      column('id', ({ id }) => id),
    ],
  };
};

/**
 * A selection of records as a table: its `headings`, and `cellsOf(record)`, a sparse list of numbers
 * and text. Answers keep the unit that they were entered in; what the app measured follows `unitSystem`.
 */
export const recordTable = (selection, directory, unitSystem) => {
  const { before, after } = fixedColumns(selection.versions, directory, SYSTEM_UNITS[unitSystem]);
  const answers = answerColumns(selection, directory);
  const [first, last] = [before, after].map((columns) => columns.map(([heading]) => heading));
  const headings = [...first, ...distinct(answers.headings, [...first, ...last]), ...last];
  const fixed = [
    ...before.map(([, read], column) => ({ column, read })),
    ...after.map(([, read], i) => ({ column: headings.length - after.length + i, read })),
  ];
  const readersOf = new Map(
    [...answers.readers].map(([versionId, own]) => [
      versionId,
      [...fixed, ...own.map(([column, read]) => ({ column: before.length + column, read }))],
    ]),
  );
  const placesOf = new Map();
  const cellsOf = (record) => {
    const { assetId, templateVersionId } = record;
    if (!placesOf.has(assetId)) placesOf.set(assetId, placeNames(directory, assetId));
    const places = placesOf.get(assetId);
    const readers = readersOf.get(templateVersionId) ?? fixed;
    // Left sparse, so that the columns of other forms cost nothing.
    const cells = new Array(headings.length);
    for (let i = 0; i < readers.length; i += 1) {
      const cell = readers[i].read(record, places);
      if (cell !== null && cell !== undefined) cells[readers[i].column] = tidy(cell);
    }
    return cells;
  };
  return { headings, cellsOf };
};
