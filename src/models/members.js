import { selectRows } from './rows.js';

/** Every member, deactivated ones last. */
export const listMembers = (reader) =>
  selectRows(
    reader,
    'members',
    'SELECT * FROM members ORDER BY active DESC, displayName COLLATE NOCASE',
  );
