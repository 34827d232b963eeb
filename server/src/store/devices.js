import { inTransaction, timestamp } from '../db/rows.js';

const DEVICES_PER_MEMBER = 10;

export const registerDevice = (db, member, { token, platform }) =>
  inTransaction(db, async (trx) => {
    // A phone that changes hands must not inherit the last member's pushes.
    await trx
      .deleteFrom('devices')
      .where('id', '=', token)
      .where('userId', '!=', member.id)
      .execute();

    const device = {
      userId: member.id,
      sessionId: member.sessionId,
      platform,
      createdAt: timestamp(),
    };
    await trx
      .insertInto('devices')
      .values({ id: token, ...device })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(device))
      .execute();

    const areOthers = (where) => where('userId', '=', member.id).and('id', '!=', token);
    const latest = trx
      .selectFrom('devices')
      .select('id')
      .where(areOthers)
      .orderBy('createdAt', 'desc')
      .limit(DEVICES_PER_MEMBER - 1);
    await trx.deleteFrom('devices').where(areOthers).where('id', 'not in', latest).execute();
  });
