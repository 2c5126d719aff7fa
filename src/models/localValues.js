/** A value kept on this device only, such as an unfinished shape, or null. */
export const readLocalValue = async (reader, key) => {
  const row = await reader.get('SELECT value FROM localValues WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
};

/** Keeps a value on this device only; null removes it. */
export const writeLocalValue = async (tx, key, value) => {
  if (value === null) await tx.run('DELETE FROM localValues WHERE key = ?', [key]);
  else await tx.run('REPLACE INTO localValues VALUES (?, ?)', [key, JSON.stringify(value)]);
  tx.touch(`localValues:${key}`);
};
