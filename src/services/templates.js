import { templateFaults } from '../../rules/forms/faults.js';
import Problem from '../../rules/problem.js';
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
