import { createHash } from 'node:crypto';

export const DAY_MS = 86_400_000;

const POSTGRES_DEADLOCK = '40P01';

export const digest = (text) => createHash('sha256').update(text).digest('hex');

/** Tells whether a write failed because another request had deleted a row that it refers to. */
export const isMissingParent = ({ code }) =>
  ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'].includes(code);

/** Runs a transaction, and once more if it lost a race with another. */
export async function inTransaction(db, work) {
  try {
    return await db.transaction().execute(work);
  } catch (error) {
    if (!isMissingParent(error) && error.code !== POSTGRES_DEADLOCK) throw error;
    return db.transaction().execute(work);
  }
}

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
