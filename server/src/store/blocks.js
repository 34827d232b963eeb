import { sql } from 'kysely';
import { findBy, insertIfNew, inTransaction } from '../db/rows.js';
import { invalid, notFound } from '../errors.js';
import { cancelPushes } from '../push/queue.js';

/** A condition on a column of member ids. A block hides each of the two members from the other. */
export const visibleTo = (viewerId, column) => sql`${sql.ref(column)} not in (
  select "blockedId" from blocks where blocks."userId" = ${viewerId}
  union all select blocks."userId" from blocks where "blockedId" = ${viewerId})`;

export async function block(db, userId, blockedId) {
  if (blockedId === userId) throw invalid('You cannot block yourself.');
  if (!(await findBy(db, 'users', 'id', blockedId))) throw notFound('member');
  await inTransaction(db, async (trx) => {
    await insertIfNew(trx, 'blocks', { userId, blockedId });
    await cancelPushes(trx, { from: blockedId, to: userId });
    await cancelPushes(trx, { from: userId, to: blockedId });
  });
}

export const unblock = (db, userId, blockedId) =>
  db
    .deleteFrom('blocks')
    .where((where) => where.and({ userId, blockedId }))
    .execute();

export const listBlocked = (db, userId) =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['users.id', 'displayName'])
    .where('userId', '=', userId)
    .orderBy('displayName')
    .execute();
