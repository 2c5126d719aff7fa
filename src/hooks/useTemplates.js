import { useId } from 'react';
import { findRow } from '../models/rows.js';
import { latestVersion, listPublished, listWorkingCopies } from '../models/templates.js';
import { useLocalQuery, useRow } from './useWorkspace.js';

const TABLES = ['templates', 'templateVersions'];

/** The templates that can be filled in, and with `archived` those that once could. */
export const useTemplates = ({ archived = false } = {}) =>
  useLocalQuery(['templates', archived], TABLES, (db) => listPublished(db, { archived })).data;

/** Every template as its admins see it, published or not. */
export const useWorkingCopies = () =>
  useLocalQuery(['workingCopies'], TABLES, listWorkingCopies).data;

/** One published version, with its fields. */
export const useTemplateVersion = (versionId) => useRow('templateVersions', versionId);

/** A template's newest version: undefined while it loads, null if it was never published. */
export const useLatestVersion = (templateId) => {
  const read = (db) => latestVersion(db, templateId);
  const { data } = useLocalQuery(['latestVersion', templateId], ['templateVersions'], read, {
    enabled: Boolean(templateId),
  });
  return templateId ? data : null;
};

/** A working copy to edit, never from the cache: editing a stale one would overwrite newer work. */
export const useWorkingCopy = (id) =>
  useLocalQuery(['workingCopy', id, useId()], ['templates'], (db) => findRow(db, 'templates', id), {
    gcTime: 0,
  }).data;
