import { idFrom } from '../../rules/ids.js';
import { listStarters } from '../../rules/starters/index.js';
import { findRow } from '../models/rows.js';
import { latestVersion } from '../models/templates.js';
import { publishTemplate } from './templates.js';

/** A starter's template id: the same on every device, so that adding it twice makes one template. */
export const starterTemplateId = (orgId, starterId) => idFrom('starter', orgId, starterId);

/**
 * Publishes starter templates, by default all of them in the organisation's units, and returns the
 * newest version of each by starter id. One that is already there keeps the farm's edits, and comes
 * back if it was archived.
 */
export const addStarters = async (workspace, { ids, unitSystem, wording } = {}) => {
  const { db, orgId } = workspace;
  const system = unitSystem ?? (await findRow(db, 'organisations', orgId)).unitSystem;
  const versions = {};
  for (const { id: starterId, ...form } of listStarters(system, wording)) {
    if (ids && !ids.includes(starterId)) continue;
    const id = starterTemplateId(orgId, starterId);
    if ((await findRow(db, 'templates', id))?.archived) {
      await workspace.write((tx) => tx.save('templates', { id, archived: false }));
    }
    versions[starterId] =
      (await latestVersion(db, id)) ?? (await publishTemplate(workspace, { id, ...form }));
  }
  return versions;
};
