import { array, boolean, mixed, object, ValidationError } from 'yup';
import { invalid } from './errors.js';
import { atMost, commentFields, credentialFields, postFields, text } from './input/fields.js';
import { BATCH_SIZE } from './push/queue.js';
import { CURSOR, REACTION_KINDS } from './store/feed.js';

const PLATFORMS = ['ios', 'android', 'local'];
const NOT_AN_OBJECT = 'Send the request as a JSON object.';

const either = (words) => new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(words);

// Yup trips over an unknown key that every object has, such as toString, so it sees only known ones.
const knownFields = (sent, _original, schema) =>
  schema.isType(sent) && sent
    ? Object.fromEntries(Object.keys(schema.fields).map((name) => [name, sent[name]]))
    : sent;

const fields = (shape) =>
  object(shape).transform(knownFields).required(NOT_AN_OBJECT).typeError(NOT_AN_OBJECT);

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

export const CREDENTIALS = fields(credentialFields());

export const GOOGLE_TOKEN = fields({ idToken: text().required('Send the Google ID token.') });

export const POST = fields({ id, ...postFields() });

export const COMMENT = fields({ id, ...commentFields() });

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

export const OWN_DEVICE = fields({
  token: deviceToken,
  keep: boolean().typeError('Send "keep" as true or false.'),
});

const SEND_IDS = `Send "ids" as a list of 1 to ${BATCH_SIZE} ids.`;
export const PUSH_IDS = fields({
  ids: array(id).required(SEND_IDS).typeError(SEND_IDS).min(1, SEND_IDS).max(BATCH_SIZE, SEND_IDS),
});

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
