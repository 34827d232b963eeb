import { boolean, object, string } from 'yup';
import limits from '@/server/src/limits.json';

// The backend counts characters as people do, so an emoji is one.
const lengthOf = (text = '') => [...text].length;

const upTo = (max) =>
  string().test(
    'length',
    `Use at most ${max.toLocaleString('en-US')} characters.`,
    (text) => lengthOf(text) <= max,
  );

const message = (max) => upTo(max).trim().required('Write something first.');

export const postText = message(limits.post);

export const commentSchema = object({ text: message(limits.comment) });

const whenJoining = (schema, extend) =>
  schema.when('create', ([create], base) => (create ? extend(base) : base));

export const signInSchema = object({
  create: boolean(),
  displayName: whenJoining(string(), () =>
    upTo(limits.displayName).trim().required('Enter a name.'),
  ),
  email: upTo(limits.email).trim().required('Enter your email.').email('Enter a valid email.'),
  password: whenJoining(upTo(limits.passwordMax).required('Enter your password.'), (password) =>
    password.test(
      'shortest',
      `Use at least ${limits.passwordMin} characters.`,
      (text) => !text || lengthOf(text) >= limits.passwordMin,
    ),
  ),
  accepted: whenJoining(boolean(), (accepted) =>
    accepted.isTrue('Accept the community rules to join.'),
  ),
});
