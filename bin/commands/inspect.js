import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import Problem from '../../rules/problem.js';
import { guessColumns, nameOf } from '../../rules/shapeFiles/columns.js';
import { checkFileSize } from '../../rules/shapeFiles/limits.js';
import notesOn from '../../rules/shapeFiles/notes.js';
import { readShapeFile, totalsOf } from '../../rules/shapeFiles/read.js';

const USAGE = `Usage: farm-data inspect FILE [--json] [--name PROPERTY] [--crs EPSG:CODE] [--encoding NAME]
       farm-data inspect FILE [--json] --time COLUMN ...   for weather and sensor files`;

const OPTIONS = {
  json: { type: 'boolean' },
  name: { type: 'string' },
  crs: { type: 'string' },
  encoding: { type: 'string' },
};

const loadWords = () => import('./inspectWords.js');

const isTable = (arg) => /^--time(=|$)|\.(csv|txt|tsv)$/i.test(arg);

const read = async (file, { crs, encoding }) => {
  const stat = fs.statSync(file, { throwIfNoEntry: false });
  if (!stat || stat.isDirectory()) throw new Error(`There is no file ${file}.`);
  try {
    checkFileSize(stat.size);
    return await readShapeFile(fs.readFileSync(file), { system: crs, encoding });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    throw new Error((await loadWords()).refusalOf(error), { cause: error });
  }
};

const nameKeyOf = async (columns, wanted) => {
  if (wanted === undefined) return guessColumns(columns).name;
  return columns.some(({ key }) => key === wanted)
    ? wanted
    : (await loadWords()).keyLabelled(columns, wanted);
};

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
  const key = await nameKeyOf(file.columns, options.name);
  const notes = notesOn(file).filter(({ tone }) => tone === 'warning' || !options.json);
  const words = (!options.json || notes.length || file.skipped.length) && (await loadWords());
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
    skipped: file.skipped.map((shape) => ({
      ...named(shape),
      reason: words.describeSkip(shape.fault),
    })),
  };
  for (const note of notes) console.error(words.noteOf(note));
  const nameColumn = file.columns.find((column) => column.key === key);
  return console.log(
    options.json ? JSON.stringify(result) : words.summaryOf(result, totals, nameColumn),
  );
};
