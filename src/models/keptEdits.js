// Copies of this member's work that is no longer the row on this device. Their `kind`:
//   rejected      the server refused the edit
//   overwritten   someone else's edit won
//   trashed       it reached the server, but in or under a row that someone had deleted
//   unrestored    the server's backup lacks it, and this member may not send it back

/** Keeps copies, each `{ table, kind, row, reason }`. Hearing of one twice keeps it once. */
export const keepEdits = async (tx, edits) => {
  if (!edits.length) return;
  const values = edits.map(({ table, kind, row, reason }) => [
    table,
    row.id,
    kind,
    row.updatedAt,
    JSON.stringify(reason ?? {}),
    JSON.stringify(row),
  ]);
  await tx.run(
    `INSERT OR IGNORE INTO keptEdits (tableName, rowId, kind, stamp, reason, copy)
     SELECT ${values[0].map((_, i) => `value ->> ${i}`)} FROM json_each(?)`,
    [JSON.stringify(values)],
  );
  tx.touch('keptEdits');
};

/** Forgets one copy. */
export const forgetEdit = async (tx, keptId) => {
  await tx.run('DELETE FROM keptEdits WHERE _rowid_ = ?', [keptId]);
  tx.touch('keptEdits');
};

/** Forgets the copies whose work is back: out of the trash, or sent again by another device. */
export const forgetRecovered = async (tx) => {
  const tables = await tx.all(
    "SELECT DISTINCT tableName FROM keptEdits WHERE kind IN ('trashed', 'unrestored')",
  );
  for (const { tableName } of tables) {
    await tx.run(
      `DELETE FROM keptEdits WHERE tableName = ? AND EXISTS (
         SELECT 1 FROM ${tableName} AS stored WHERE stored.id = keptEdits.rowId AND (
           (keptEdits.kind = 'trashed' AND NOT stored.deleted) OR
           (keptEdits.kind = 'unrestored' AND stored.updatedAt >= stamp)))`,
      [tableName],
    );
    tx.touch('keptEdits');
  }
};
