const belongsTo = (table) => (column) =>
  column.references(`${table}.id`).onDelete('cascade').notNull();

const INDEXES = { announcedReactions: 'userId', pushes: 'actorId', reports: 'userId' };

export async function up(db) {
  await db.schema
    .createTable('rateWindows')
    .addColumn('id', 'text', (column) => column.primaryKey().notNull())
    .addColumn('requests', 'integer', (column) => column.notNull())
    .addColumn('endsAt', 'text', (column) => column.notNull())
    .execute();

  // A row outlives its reaction, so that reacting again sends no second push.
  await db.schema
    .createTable('announcedReactions')
    .addColumn('postId', 'text', belongsTo('posts'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('announcedReactions_key', ['postId', 'userId'])
    .execute();
  await db
    .insertInto('announcedReactions')
    .columns(['postId', 'userId'])
    .expression(db.selectFrom('reactions').select(['postId', 'userId']))
    .execute();

  for (const [table, column] of Object.entries(INDEXES))
    await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
}
