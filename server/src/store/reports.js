import { randomUUID } from 'node:crypto';
import { findBy, insertIfNew, timestamp } from '../db/rows.js';
import { notFound } from '../errors.js';
import { photoPathOf } from './photos.js';

export async function addReport(db, userId, { postId, commentId }) {
  const [kind, itemId] = commentId ? ['comment', commentId] : ['post', postId];
  if (!(await findBy(db, `${kind}s`, 'id', itemId))) throw notFound(kind);
  const report = { id: randomUUID(), userId, [`${kind}Id`]: itemId, createdAt: timestamp() };
  await insertIfNew(db, 'reports', report);
}

async function listReported(db, kind, ownColumns) {
  const columns = ['item.id', 'item.authorId', 'item.text', ...ownColumns];
  const rows = await db
    .selectFrom('reports')
    .innerJoin(`${kind}s as item`, 'item.id', `reports.${kind}Id`)
    .innerJoin('users', 'users.id', 'item.authorId')
    .select(({ fn }) => [
      ...columns,
      'displayName as authorName',
      fn.countAll().as('reports'),
      fn.min('reports.createdAt').as('reportedAt'),
    ])
    .groupBy([...columns, 'displayName'])
    .execute();
  return rows.map(({ photoId, ...row }) => ({
    kind,
    ...row,
    reports: Number(row.reports),
    ...(photoId && { photoPath: photoPathOf(photoId) }),
  }));
}

/** Each reported post and comment once, the longest waiting first. */
export async function listReports(db) {
  const posts = await listReported(db, 'post', ['item.photoId']);
  const comments = await listReported(db, 'comment', ['item.postId']);
  return [...posts, ...comments].sort(
    (a, b) => Date.parse(a.reportedAt) - Date.parse(b.reportedAt),
  );
}

export async function dismissReports(db, itemId) {
  const { numDeletedRows } = await db
    .deleteFrom('reports')
    .where((where) => where.or({ postId: itemId, commentId: itemId }))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}
