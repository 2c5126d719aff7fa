import { measure } from '../../../rules/geometry/measure.js';
import { REPAIRABLE } from '../../../rules/geometry/tidy.js';
import { newId } from '../../../rules/ids.js';
import { draftsOf } from '../../../rules/shapeFiles/drafts.js';
import { checkFileSize } from '../../../rules/shapeFiles/limits.js';
import { readShapeFile, totalsOf } from '../../../rules/shapeFiles/read.js';
import { LAST_IMPORT, REPLACED_BY_IMPORT } from '../../models/imports.js';
import { writeLocalValue } from '../../models/localValues.js';
import pacedStep from './pace.js';
import { openParents } from './parents.js';
import { countParents, extendReport, readReport } from './report.js';
import storeDrafts from './store.js';

// Every job here takes `onProgress` and `signal`: see pace.js.

/** Reads a picked `{ name, size, readBytes }` as `readShapeFile` does, and gives it with its name. */
export const readPickedFile = async (picked, { system, encoding, ...job } = {}) => {
  checkFileSize(picked.size);
  const step = pacedStep(job);
  const bytes = await picked.readBytes();
  await step(0);
  return { name: picked.name, ...(await readShapeFile(bytes, { system, encoding, step })) };
};

// Only a shape that can be mended keeps its geometry in the report.
const forReport = (draft) =>
  REPAIRABLE.includes(draft.fault.kind)
    ? { ...draft, size: measure(draft.geometry) }
    : { id: draft.id, name: draft.name, fault: draft.fault };

/**
 * Imports a file's ticked shapes with the user's `choices`, all or none. Gives the report, which
 * stays on this device until the next import.
 */
export const importShapes = (workspace, { file, choices, ...job }) =>
  workspace.write(async (tx) => {
    const importId = newId();
    const drafts = draftsOf(file.shapes, file.name, choices);
    const input = { drafts, choices, importId, step: pacedStep(job) };
    const { created, replaced, parents } = await storeDrafts(tx, workspace, input);
    const { areaHa, lengthM, tidied, bbox } = totalsOf(created);
    const report = {
      importId,
      fileName: file.name,
      at: new Date(workspace.now()).toISOString(),
      choices: { parentId: choices.parentId, intoFields: choices.intoFields },
      bbox: created.length === drafts.length ? bbox : totalsOf(drafts).bbox,
      created: created.length,
      updated: replaced.length,
      unchanged: drafts.length - created.length - replaced.length,
      ...countParents(parents.made),
      areaHa,
      lengthM,
      tidied,
      skipped: draftsOf(file.skipped, file.name, choices).map(forReport),
    };
    await writeLocalValue(tx, LAST_IMPORT, report);
    await writeLocalValue(tx, REPLACED_BY_IMPORT, replaced);
    return report;
  });

/** For skipped shapes of a report, those that can be repaired: each anew, with `areaBeforeHa`. */
export const proposeRepairs = async (skipped, job) => {
  const { repair } = await import('../../../rules/geometry/repair.js');
  const step = pacedStep(job);
  const repairs = [];
  for (const [i, draft] of skipped.entries()) {
    await step(i / skipped.length);
    const geometry = repair(draft.geometry);
    if (geometry)
      repairs.push({
        ...draft,
        geometry,
        size: measure(geometry),
        areaBeforeHa: draft.size.areaHa,
      });
  }
  return repairs;
};

/** Adds repaired shapes to the last import, so that its undo takes them too. */
export const importRepairs = (workspace, { importId, repairs, ...job }) =>
  workspace.write(async (tx) => {
    const report = await readReport(tx, importId);
    const { created, parents } = await storeDrafts(tx, workspace, {
      drafts: repairs,
      choices: { ...report.choices, onMatch: 'skip' },
      importId,
      step: pacedStep(job),
    });
    await extendReport(tx, report, {
      created,
      made: parents.made,
      mended: repairs.map(({ id }) => id),
      unchanged: repairs.length - created.length,
    });
  });

/**
 * Gives the editor's parameters for a skipped shape of the last import. A grower or farm that only
 * this shape names is made now, as part of that import, so that the editor can offer it.
 */
export const openSkipped = (workspace, { importId, shape }) =>
  workspace.write(async (tx) => {
    const report = await readReport(tx, importId);
    const parents = await openParents(tx, report.choices.parentId, importId);
    const parentId = parents.holderOf(shape)?.id;
    await extendReport(tx, report, { made: await parents.saveNew() });
    const { id, geometry, name, featureType, properties } = shape;
    return { geometry, name, featureType, parentId, imported: { importId, id, properties } };
  });
