import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { DAY_MS, findBy, insertIfNew, timestamp } from '../db/rows.js';
import { ApiError } from '../errors.js';

const SESSION_MS = 90 * DAY_MS;
// Checked for unknown emails, so that they take as long as a wrong password.
const DECOY_HASH = await hash(randomUUID());

const digest = (token) => createHash('sha256').update(token).digest('hex');
const newUser = (fields) => ({ id: randomUUID(), createdAt: timestamp(), ...fields });

export async function register(db, { email, password, displayName }) {
  const user = newUser({ email, displayName, passwordHash: await hash(password) });
  if (await insertIfNew(db, 'users', user)) return user;
  throw new ApiError(409, 'email_taken', 'That email already has an account. Sign in instead.');
}

export async function checkPassword(db, { email, password }) {
  const user = await findBy(db, 'users', 'email', email);
  if ((await verify(user?.passwordHash ?? DECOY_HASH, password)) && user) return user;
  throw new ApiError(401, 'wrong_credentials', 'The email or password is wrong.');
}

export async function googleUser(db, { sub, name }) {
  const displayName = [...(name?.trim() || 'Member')].slice(0, 40).join('');
  await insertIfNew(db, 'users', newUser({ googleSub: sub, displayName }));
  return findBy(db, 'users', 'googleSub', sub);
}

export async function startSession(db, { id, displayName }) {
  const token = randomBytes(32).toString('base64url');
  const session = {
    id: digest(token),
    userId: id,
    createdAt: timestamp(),
    expiresAt: timestamp(SESSION_MS),
  };
  await db.insertInto('sessions').values(session).execute();
  return { token, user: { id, displayName } };
}

export const findMember = (db, token) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'displayName', 'sessions.id as sessionId'])
    .where('sessions.id', '=', digest(token))
    .where('expiresAt', '>', timestamp())
    .executeTakeFirst();
