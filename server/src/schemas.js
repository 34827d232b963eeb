import { boolean, mixed, object, string, ValidationError } from 'yup';
import { invalid } from './errors.js';
import { LIMITS } from './limits.js';
import { CURSOR, REACTION_KINDS } from './store/feed.js';
import { isVisible, lengthOf, tidyEmail, tidyLine, tidyText } from './text.js';

const PLATFORMS = ['ios', 'android', 'local'];
const NOTHING_WRITTEN = 'Write something first.';
const NOT_AN_OBJECT = 'Send the request as a JSON object.';

const count = new Intl.NumberFormat('en-US').format;
const either = (words) => new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(words);

// Yup trips over an unknown key that every object has, such as toString, so it sees only known ones.
const knownFields = (sent, _original, schema) =>
  schema.isType(sent) && sent
    ? Object.fromEntries(Object.keys(schema.fields).map((name) => [name, sent[name]]))
    : sent;

const fields = (shape) =>
  object(shape).transform(knownFields).required(NOT_AN_OBJECT).typeError(NOT_AN_OBJECT);

/** A string field that is tidied first. Yup alone would turn a number into text. */
const text = (tidy = (value) => value) =>
  string()
    .transform((_cast, sent) => (typeof sent === 'string' ? tidy(sent) : sent))
    .nullable()
    .typeError(({ path }) => `Send "${path}" as text.`);

const atMost = (max, thing) => ({
  name: 'atMost',
  message: `${thing} can have at most ${count(max)} characters.`,
  test: (value) => !value || lengthOf(value) <= max,
});

// PostgreSQL cannot store NUL, so both databases refuse it.
const writing = (max, thing) =>
  text(tidyText)
    .test(atMost(max, thing))
    .test('noNul', `${thing} cannot hold a NUL character.`, (value) => !value?.includes('\0'));

const oneOf = (choices, message) => mixed().oneOf(choices, message).required(message);

const optionalId = text().matches(/^[\w-]{1,64}$/, 'An id has 1 to 64 letters, digits or dashes.');
const id = optionalId.required('Send an id.');

const deviceToken = text()
  .required('Send the device token.')
  .matches(/^\P{Cc}*$/u, 'That device token is not valid.')
  .test(atMost(512, 'A device token'));

export const BY_ID = fields({ id });

export const PAGE = fields({
  cursor: text().matches(CURSOR, {
    message: 'That cursor is not valid.',
    excludeEmptyString: true,
  }),
});

export const CREDENTIALS = fields({
  email: text(tidyEmail)
    .required('Enter your email.')
    .test(atMost(LIMITS.email, 'An email'))
    .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
      message: 'Enter a valid email.',
      excludeEmptyString: true,
    }),
  password: text()
    .required('Enter your password.')
    .test(atMost(LIMITS.passwordMax, 'A password'))
    .test(
      'longEnough',
      `Use a password of at least ${LIMITS.passwordMin} characters.`,
      (value, { parent }) => !parent.create || !value || lengthOf(value) >= LIMITS.passwordMin,
    ),
  displayName: text(tidyLine).when('create', ([create], name) =>
    create ? name.required('Enter a name.').test(atMost(LIMITS.displayName, 'A name')) : name,
  ),
  create: boolean().nullable().typeError('Send "create" as true or false.'),
});

export const GOOGLE_TOKEN = fields({ idToken: text().required('Send the Google ID token.') });

export const POST = fields({
  id,
  text: writing(LIMITS.post, 'A post'),
  photoPath: text(tidyLine),
}).test('notEmpty', NOTHING_WRITTEN, (post) => isVisible(post?.text) || Boolean(post?.photoPath));

export const COMMENT = fields({
  id,
  text: writing(LIMITS.comment, 'A comment').test('notEmpty', NOTHING_WRITTEN, isVisible),
});

const CHOOSE_REACTION = `A reaction is ${either(REACTION_KINDS)}, or null to take it back.`;
export const REACTION = fields({ kind: oneOf(REACTION_KINDS, CHOOSE_REACTION).nullable() });

export const REPORT = fields({ postId: optionalId, commentId: optionalId }).test(
  'hasSubject',
  'Choose a post or comment to report.',
  (report) => Boolean(report?.postId || report?.commentId),
);

export const DEVICE = fields({
  token: deviceToken,
  platform: oneOf(PLATFORMS, `A platform is ${either(PLATFORMS)}.`),
});

export const OWN_DEVICE = fields({ token: deviceToken });

/** Fastify's validator for these schemas. It answers the tidied value, or the first fault. */
export const compileValidator =
  ({ schema }) =>
  (sent) => {
    try {
      return { value: schema.validateSync(sent, { abortEarly: false }) };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return { error: invalid(error.errors[0]) };
    }
  };
