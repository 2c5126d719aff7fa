// What `inspect` says about a file of shapes. The languages take as long to load as a small file
// takes to read, so `inspect --json` loads this only when it has something to say.
import { KINDS } from '../../rules/shapeFiles/shapes.js';
import { formatArea, formatLength } from '../../src/i18n/format.js';
import { describeProblem } from '../../src/i18n/i18n.js';
import { columnLabel, describeNote, describeSkip } from '../../src/i18n/importReport.js';

export { describeSkip };

const NAMES_SHOWN = 5;

/** Why a file is refused, with the option that would help. */
export const refusalOf = (problem) =>
  describeProblem(problem) +
  (problem.code.startsWith('import_system') ? ' Use --crs EPSG:CODE.' : '');

/** A note on how a file was read, with the option that would help. */
export const noteOf = (note) =>
  describeNote(note) + (note.kind === 'garbled' ? ' Use --encoding NAME.' : '');

/** The key of the column with this label, whatever its case. */
export const keyLabelled = (columns, wanted) => {
  const column = columns.find(
    (each) => columnLabel(each).toLowerCase() === wanted.trim().toLowerCase(),
  );
  if (column) return column.key;
  const known = columns.map((each) => `"${columnLabel(each)}"`).join(', ') || 'none';
  throw new Error(`No feature has a value for "${wanted}". The properties are: ${known}`);
};

/** The result in lines for a person to read. */
export const summaryOf = (result, totals, nameColumn) =>
  [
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
  ].join('\n');
