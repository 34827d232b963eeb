const required = (column) => column.notNull();
const primary = (column) => column.primaryKey().notNull();
const mayBelongTo = (table) => (column) => column.references(`${table}.id`).onDelete('cascade');
const belongsTo = (table) => (column) => mayBelongTo(table)(column).notNull();

const INDEXES = {
  sessions: [['userId'], ['expiresAt']],
  photos: [['userId']],
  posts: [['createdAt', 'id'], ['authorId'], ['photoId']],
  comments: [['postId', 'createdAt'], ['authorId']],
  reactions: [['userId']],
  blocks: [['blockedId']],
  reports: [['postId'], ['commentId']],
  devices: [['userId'], ['sessionId']],
  pushes: [['deviceId'], ['dueAt'], ['postId'], ['commentId']],
};

// Times are ISO text, which sorts and reads the same on both databases.
export async function up({ schema }, { binaryType }) {
  const table = (name) =>
    schema
      .createTable(name)
      .addColumn('id', 'text', primary)
      .addColumn('createdAt', 'text', required);
  const tables = [
    table('users')
      .addColumn('displayName', 'text', required)
      .addColumn('email', 'text', (column) => column.unique())
      .addColumn('passwordHash', 'text')
      .addColumn('googleSub', 'text', (column) => column.unique()),
    table('sessions')
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('expiresAt', 'text', required),
    table('photos')
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('bytes', binaryType, required),
    table('posts')
      .addColumn('authorId', 'text', belongsTo('users'))
      .addColumn('text', 'text', required)
      .addColumn('photoId', 'text', (column) =>
        column.references('photos.id').onDelete('set null'),
      ),
    table('comments')
      .addColumn('postId', 'text', belongsTo('posts'))
      .addColumn('authorId', 'text', belongsTo('users'))
      .addColumn('text', 'text', required),
    schema
      .createTable('reactions')
      .addColumn('postId', 'text', belongsTo('posts'))
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('kind', 'text', required)
      .addPrimaryKeyConstraint('reactions_key', ['postId', 'userId']),
    schema
      .createTable('blocks')
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('blockedId', 'text', belongsTo('users'))
      .addPrimaryKeyConstraint('blocks_key', ['userId', 'blockedId']),
    table('reports')
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('postId', 'text', mayBelongTo('posts'))
      .addColumn('commentId', 'text', mayBelongTo('comments')),
    table('devices')
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('sessionId', 'text', belongsTo('sessions'))
      .addColumn('platform', 'text', required),
    table('pushes')
      .addColumn('deviceId', 'text', belongsTo('devices'))
      .addColumn('actorId', 'text', belongsTo('users'))
      .addColumn('postId', 'text', belongsTo('posts'))
      .addColumn('commentId', 'text', mayBelongTo('comments'))
      .addColumn('title', 'text', required)
      .addColumn('body', 'text', required)
      .addColumn('attempts', 'integer', (column) => column.notNull().defaultTo(0))
      .addColumn('dueAt', 'text')
      .addColumn('leasedUntil', 'text', required),
  ];
  for (const definition of tables) await definition.execute();
  for (const [name, indexes] of Object.entries(INDEXES)) {
    for (const columns of indexes) {
      await schema
        .createIndex(`${name}_${columns.join('_')}`)
        .on(name)
        .columns(columns)
        .execute();
    }
  }
}
