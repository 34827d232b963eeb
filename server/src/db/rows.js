export const DAY_MS = 86_400_000;

export const timestamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

export const findBy = (db, table, column, value) =>
  db.selectFrom(table).selectAll().where(column, '=', value).executeTakeFirst();

export async function deleteById(db, table, id) {
  const { numDeletedRows } = await db.deleteFrom(table).where('id', '=', id).executeTakeFirst();
  return numDeletedRows > 0n;
}

/** Inserts the row unless one of its keys is taken, and tells whether it did. */
export async function insertIfNew(db, table, row) {
  const result = await db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows > 0n;
}
