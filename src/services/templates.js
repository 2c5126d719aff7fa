import { checkTemplateFileSize, readTemplateFile } from '../../rules/forms/building/file.js';
import { templateFaults } from '../../rules/forms/faults.js';
import Problem from '../../rules/problem.js';
import { findRow } from '../models/rows.js';
import { latestVersion } from '../models/templates.js';

/** Saves a working copy, finished or not; without an `id` it makes a new one. */
export const saveTemplate = (workspace, template) =>
  workspace.write((tx) => tx.save('templates', template));

/**
 * Saves a working copy and publishes it as its next version, which it returns. A template with
 * faults is refused, and nothing is saved.
 */
export const publishTemplate = (workspace, template) =>
  workspace.write(async (tx) => {
    const { id, name, category, fields } = await tx.save('templates', template);
    const faults = templateFaults(fields);
    if (faults.length) throw new Problem('template_faults', { name, faults });
    return tx.save('templateVersions', {
      templateId: id,
      version: ((await latestVersion(tx, id))?.version ?? 0) + 1,
      publishedAt: new Date(workspace.now()).toISOString(),
      name,
      category,
      fields,
    });
  });

/** Makes a new, unpublished template from another's working copy. */
export const copyTemplate = (workspace, { id, name }) =>
  workspace.write(async (tx) => {
    const { category, fields } = await findRow(tx, 'templates', id);
    return tx.save('templates', { name, category, fields });
  });

/** Puts a working copy back as it was last published. */
export const revertTemplate = (workspace, id) =>
  workspace.write(async (tx) => {
    const { name, category, fields } = await latestVersion(tx, id);
    return tx.save('templates', { id, name, category, fields });
  });

/** Deletes a template that was never published. One that was can only be archived. */
export const deleteTemplate = (workspace, id) =>
  workspace.write(async (tx) => {
    if (await latestVersion(tx, id)) throw new Problem('template_published');
    return tx.remove('templates', [id]);
  });

/** Makes an unpublished template from a picked file, `{ size, readBytes() }`. */
export const importTemplate = async (workspace, file) => {
  checkTemplateFileSize(file.size);
  return saveTemplate(workspace, readTemplateFile(await file.readBytes()));
};
