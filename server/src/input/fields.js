// What members type. The server's requests and the app's forms are both checked with these.
import { boolean, string } from 'yup';
import { LIMITS } from './limits.js';
import { isVisible, lengthOf, tidyEmail, tidyLine, tidyText } from './text.js';

/** A string field that is tidied first. Yup alone would turn a number into text. */
export const text = (tidy = (value) => value) =>
  string()
    .transform((_cast, sent) => (typeof sent === 'string' ? tidy(sent) : sent))
    .nullable()
    .typeError(({ path }) => `Send "${path}" as text.`);

export const atMost = (max, thing) => ({
  name: 'atMost',
  message: () => `${thing} can have at most ${max.toLocaleString('en-US')} characters.`,
  test: (value) => !value || lengthOf(value) <= max,
});

// PostgreSQL cannot store NUL, so both databases refuse it.
const writing = (max, thing) =>
  text(tidyText)
    .test(atMost(max, thing))
    .test('noNul', `${thing} cannot hold a NUL character.`, (value) => !value?.includes('\0'));

export const credentialFields = () => ({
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

const NOTHING_WRITTEN = 'Write something first.';

export const postFields = () => ({
  text: writing(LIMITS.post, 'A post').test(
    'notEmpty',
    NOTHING_WRITTEN,
    (value, { parent }) => isVisible(value) || Boolean(parent.photoPath),
  ),
  photoPath: text(tidyLine),
});

export const commentFields = () => ({
  text: writing(LIMITS.comment, 'A comment').test('notEmpty', NOTHING_WRITTEN, isVisible),
});
