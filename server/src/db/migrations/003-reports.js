import { randomUUID } from 'node:crypto';

const ROWS_PER_INSERT = 1000;

const primary = (column) => column.primaryKey().notNull();
const linkTo = (table, onDelete) => (column) => column.references(`${table}.id`).onDelete(onDelete);

/** A report now outlives its reporter. SQLite cannot change a foreign key, so the table is remade. */
async function freeReportsFromReporters(db) {
  const reports = await db.selectFrom('reports').selectAll().orderBy('createdAt').execute();
  await db.schema.dropTable('reports').execute();
  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primary)
    .addColumn('createdAt', 'text', (column) => column.notNull())
    .addColumn('userId', 'text', linkTo('users', 'set null'))
    .addColumn('postId', 'text', linkTo('posts', 'cascade'))
    .addColumn('commentId', 'text', linkTo('comments', 'cascade'))
    .addUniqueConstraint('reports_once_a_post', ['postId', 'userId'])
    .addUniqueConstraint('reports_once_a_comment', ['commentId', 'userId'])
    .execute();
  await db.schema.createIndex('reports_userId').on('reports').column('userId').execute();

  // The old ids began with the reporter's.
  const rows = reports.map((report) => ({ ...report, id: randomUUID() }));
  while (rows.length > 0) {
    await db
      .insertInto('reports')
      .values(rows.splice(0, ROWS_PER_INSERT))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function up(db, { binaryType }) {
  await freeReportsFromReporters(db);
  await db.schema
    .createTable('healthProbes')
    .addColumn('id', 'text', primary)
    .addColumn('bytes', binaryType, (column) => column.notNull())
    .execute();
}
