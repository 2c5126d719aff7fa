import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import Problem from '../../rules/problem.js';
import { guessColumns, nameOf } from '../../rules/shapeFiles/columns.js';
import { KINDS } from '../../rules/shapeFiles/drafts.js';
import { checkFileSize } from '../../rules/shapeFiles/limits.js';
import { readShapeFile, totalsOf } from '../../rules/shapeFiles/read.js';
import { formatArea, formatLength } from '../../src/i18n/format.js';
import { describeProblem } from '../../src/i18n/i18n.js';
import { columnLabel, describeReading, describeSkip } from '../../src/i18n/importReport.js';

const USAGE = `Usage: farm-data inspect FILE [--json] [--name PROPERTY] [--crs EPSG:CODE] [--encoding NAME]
       farm-data inspect FILE [--json] --time COLUMN ...   for weather and sensor files`;

const OPTIONS = {
  json: { type: 'boolean' },
  name: { type: 'string' },
  crs: { type: 'string' },
  encoding: { type: 'string' },
};
const NAMES_SHOWN = 5;

const isTable = (arg) => /^--time(=|$)|\.(csv|txt|tsv)$/i.test(arg);

const read = async (file, { crs, encoding }) => {
  const stat = fs.statSync(file, { throwIfNoEntry: false });
  if (!stat || stat.isDirectory()) throw new Error(`There is no file ${file}.`);
  try {
    checkFileSize(stat.size);
    return await readShapeFile(fs.readFileSync(file), { system: crs, encoding });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const answer = error.code.startsWith('import_system') ? ' Use --crs EPSG:CODE.' : '';
    throw new Error(describeProblem(error) + answer, { cause: error });
  }
};

const nameKeyOf = (columns, wanted) => {
  if (wanted === undefined) return guessColumns(columns).name;
  const column =
    columns.find(({ key }) => key === wanted) ??
    columns.find((each) => columnLabel(each).toLowerCase() === wanted.trim().toLowerCase());
  if (column) return column.key;
  const known = columns.map((each) => `"${columnLabel(each)}"`).join(', ') || 'none';
  throw new Error(`No feature has a value for "${wanted}". The properties are: ${known}`);
};

const summaryOf = (result, totals, nameColumn) => [
  `Features: ${result.features}`,
  `Shapes: ${result.shapes.length} (${KINDS.map((kind) => `${kind}s ${totals[kind]}`).join(', ')})`,
  `Area: ${formatArea(totals.areaHa, 'metric')}`,
  `Length of lines: ${formatLength(totals.lengthM, 'metric')}`,
  `Bounds: ${totals.bbox?.map((edge) => edge.toFixed(5)).join(', ') ?? 'none'}`,
  `Names, from ${nameColumn ? `"${columnLabel(nameColumn)}"` : 'the file name'}: ${result.shapes
    .slice(0, NAMES_SHOWN)
    .map(({ name }) => name)
    .join(', ')}`,
  `Tidied: ${totals.tidied}`,
  `Skipped: ${result.skipped.length}`,
  ...result.skipped.map(({ name, reason }) => `  ${name}: ${reason}`),
];

/** Shows what importing a file of shapes would give. */
export default async (args) => {
  if (args.some(isTable)) return (await import('./inspectTable.js')).default(args);
  const { values: options, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const file = await read(positionals[0], options);
  const key = nameKeyOf(file.columns, options.name);
  const named = (shape) => ({
    index: shape.index,
    name: nameOf(shape, key, path.basename(positionals[0])),
  });
  const totals = totalsOf(file.shapes);
  const result = {
    features: file.features,
    bbox: totals.bbox,
    shapes: file.shapes.map((shape) => ({
      ...named(shape),
      kind: shape.kind,
      areaHa: shape.size.areaHa,
      lengthM: shape.size.lengthM,
    })),
    skipped: file.skipped.map((shape) => ({ ...named(shape), reason: describeSkip(shape.fault) })),
  };
  for (const { key: about, tone, message } of describeReading(file)) {
    if (tone === 'warning' || !options.json)
      console.error(about === 'garbled' ? `${message} Use --encoding NAME.` : message);
  }
  const nameColumn = file.columns.find((column) => column.key === key);
  return console.log(
    options.json ? JSON.stringify(result) : summaryOf(result, totals, nameColumn).join('\n'),
  );
};
