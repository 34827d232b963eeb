import { randomBytes, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { DAY_MS, digest, findBy, insertIfNew, timestamp } from '../db/rows.js';
import { ApiError } from '../errors.js';
import { LIMITS } from '../input/limits.js';
import { tidyLine } from '../input/text.js';

const SESSION_MS = 90 * DAY_MS;
// Checked for unknown emails, so that they take as long as a wrong password.
const DECOY_HASH = await hash(randomUUID());

// Keyboards differ in how they encode the same accented letter.
const normalized = (password) => password.normalize('NFKC');
const newUser = (fields) => ({ id: randomUUID(), createdAt: timestamp(), ...fields });

export async function register(db, { email, password, displayName }) {
  const user = newUser({ email, displayName, passwordHash: await hash(normalized(password)) });
  if (await insertIfNew(db, 'users', user)) return user;
  throw new ApiError(409, 'email_taken', 'That email already has an account. Sign in instead.');
}

export async function checkPassword(db, { email, password }) {
  const user = await findBy(db, 'users', 'email', email);
  // Older accounts hold the hash of the password exactly as it was typed.
  for (const spelling of new Set([normalized(password), password]))
    if ((await verify(user?.passwordHash ?? DECOY_HASH, spelling)) && user) return user;
  throw new ApiError(401, 'wrong_credentials', 'The email or password is wrong.');
}

/** The member never chose to show a surname, nor the email that some profiles have for a name. */
function publicName(profile) {
  const name = tidyLine(profile.given_name ?? profile.name ?? '');
  return !name || name.includes('@') ? 'Member' : [...name].slice(0, LIMITS.displayName).join('');
}

export async function googleUser(db, { sub, ...profile }) {
  const displayName = publicName(profile);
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
