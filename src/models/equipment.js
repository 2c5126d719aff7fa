import { selectRows } from './rows.js';

/** All equipment by name, retired machines last. */
export const listEquipment = (reader) =>
  selectRows(
    reader,
    'equipment',
    'SELECT * FROM equipment WHERE deleted = 0 ORDER BY active DESC, name COLLATE NOCASE',
  );
