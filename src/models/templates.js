import { selectRows } from './rows.js';

// Two versions published offline share a number until the server renumbers one.
const NEWEST_FIRST = 'ORDER BY version DESC, publishedAt DESC, id LIMIT 1';

const NEWEST_ID = `(SELECT id FROM templateVersions
  WHERE templateId = templates.id AND deleted = 0 ${NEWEST_FIRST})`;

/** The newest published version of each template, by name, without its fields. */
export const listPublished = (reader, { archived = false } = {}) =>
  selectRows(
    reader,
    'templates',
    `SELECT templates.id, templates.archived, newest.id AS versionId, newest.version, newest.name,
       newest.category
     FROM templates JOIN templateVersions AS newest ON newest.id = ${NEWEST_ID}
     WHERE templates.deleted = 0 AND templates.archived <= ? ORDER BY newest.name COLLATE NOCASE`,
    [Number(archived)],
  );

/** Every working copy without its fields: its `version` (null if unpublished) and if it has `changed` since. */
export const listWorkingCopies = (reader) =>
  selectRows(
    reader,
    'templates',
    `SELECT templates.id, templates.name, templates.category, templates.archived, newest.version,
       (templates.name, templates.category, templates.fields)
         <> (newest.name, newest.category, newest.fields) AS changed
     FROM templates LEFT JOIN templateVersions AS newest ON newest.id = ${NEWEST_ID}
     WHERE templates.deleted = 0 ORDER BY templates.name COLLATE NOCASE`,
  );

/** A template's newest published version, or null. */
export const latestVersion = async (reader, templateId) => {
  const sql = `SELECT * FROM templateVersions WHERE templateId = ? AND deleted = 0 ${NEWEST_FIRST}`;
  return (await selectRows(reader, 'templateVersions', sql, [templateId]))[0] ?? null;
};
