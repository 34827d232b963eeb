import { sql } from 'kysely';
import { inTransaction, timestamp } from '../db/rows.js';
import { notYours } from '../errors.js';

const DEVICES_PER_MEMBER = 10;

export const registerDevice = (db, member, { token, platform }) =>
  inTransaction(db, async (trx) => {
    // A phone may change hands once its last member's session is over, and inherits no pushes.
    await trx
      .deleteFrom('devices')
      .where('id', '=', token)
      .where('userId', '!=', member.id)
      .where(sql`(select "expiresAt" from sessions where id = "sessionId")`, '<=', timestamp())
      .execute();

    const device = {
      userId: member.id,
      sessionId: member.sessionId,
      platform,
      createdAt: timestamp(),
    };
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('devices')
      .values({ id: token, ...device })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(device).where('devices.userId', '=', member.id),
      )
      .executeTakeFirst();
    if (numInsertedOrUpdatedRows === 0n) throw notYours('device');

    const areOthers = (where) => where('userId', '=', member.id).and('id', '!=', token);
    const latest = trx
      .selectFrom('devices')
      .select('id')
      .where(areOthers)
      .orderBy('createdAt', 'desc')
      .limit(DEVICES_PER_MEMBER - 1);
    await trx.deleteFrom('devices').where(areOthers).where('id', 'not in', latest).execute();
  });
