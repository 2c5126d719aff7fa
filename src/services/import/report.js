import Problem from '../../../rules/problem.js';
import { totalsOf } from '../../../rules/shapeFiles/read.js';
import { LAST_IMPORT } from '../../models/imports.js';
import { readLocalValue, writeLocalValue } from '../../models/localValues.js';

/** How many growers and farms are among the assets `made` for an import. */
export const countParents = (made) => {
  const count = (level) => made.filter((asset) => asset.level === level).length;
  return { growers: count('grower'), farms: count('farm') };
};

const findReport = async (tx, importId) => {
  const report = await readLocalValue(tx, LAST_IMPORT);
  return report?.importId === importId ? report : null;
};

/** The report of this import, or a Problem if it has been undone or followed by another. */
export const readReport = async (tx, importId) => {
  const report = await findReport(tx, importId);
  if (!report) throw new Problem('import_gone');
  return report;
};

/**
 * Adds to a report what was done after its import: the shapes `created`, the growers and farms
 * `made`, and the ids of skipped shapes that are now `mended`, `unchanged` of them being on the map
 * before.
 */
export const extendReport = (
  tx,
  report,
  { created = [], made = [], mended = [], unchanged = 0 },
) => {
  const { areaHa, bbox } = totalsOf(created);
  const { growers, farms } = countParents(made);
  const done = new Set(mended);
  return writeLocalValue(tx, LAST_IMPORT, {
    ...report,
    bbox: report.bbox ?? bbox,
    created: report.created + created.length,
    unchanged: report.unchanged + unchanged,
    growers: report.growers + growers,
    farms: report.farms + farms,
    areaHa: report.areaHa + areaHa,
    skipped: report.skipped.filter(({ id }) => !done.has(id)),
  });
};

/**
 * Gives what `save(columns)` gives: the assets that the editor makes from a skipped shape, which is
 * `imported: { importId, id, properties }`. They take its properties and join its import, unless
 * they `replace` older assets, which an undo would then leave with no successor.
 */
export const saveMended = async (tx, { imported, replace }, save) => {
  const report = imported && (await findReport(tx, imported.importId));
  const joins = report && !replace;
  const assets = await save({
    ...(imported?.properties && { properties: imported.properties }),
    ...(joins && { importId: report.importId }),
  });
  if (report) {
    const created = joins ? assets.map((size) => ({ kind: 'polygon', size })) : [];
    await extendReport(tx, report, { created, mended: [imported.id] });
  }
  return assets;
};
