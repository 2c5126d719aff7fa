/** Holds an organisation until the transaction ends, so that its changes commit in one order. */
export const lockOrg = (trx, orgId, count = 0) =>
  trx
    .updateTable('orgs')
    .set((eb) => ({ seq: eb('seq', '+', count) }))
    .where('id', '=', orgId)
    .returning('seq')
    .executeTakeFirstOrThrow();

/** An organisation's stored row, or undefined. */
export const readRow = async (db, orgId, table, id) => {
  const stored = await db
    .selectFrom('rows')
    .select('body')
    .where('orgId', '=', orgId)
    .where('tableName', '=', table)
    .where('id', '=', id)
    .executeTakeFirst();
  return stored && JSON.parse(stored.body);
};

/** Stores a whole row at the end of its organisation's commit order. */
export const writeRow = async (trx, table, row) => {
  const { seq } = await lockOrg(trx, row.orgId, 1);
  const body = JSON.stringify(row);
  await trx
    .insertInto('rows')
    .values({ orgId: row.orgId, tableName: table, id: row.id, seq, body })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'tableName', 'id']).doUpdateSet({ seq, body }),
    )
    .execute();
};

/** Stores a row that the server itself makes or changes. */
export const writeOwnRow = (trx, table, fields, now) =>
  writeRow(trx, table, {
    deleted: false,
    deletionId: null,
    ...fields,
    updatedAt: new Date(now).toISOString(),
    deviceId: 'server',
  });
