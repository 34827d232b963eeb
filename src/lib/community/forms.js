import { boolean, object } from 'yup';
import { COMMENT_FIELDS, CREDENTIAL_FIELDS, POST_FIELDS } from '@/server/src/input/fields';

export const postSchema = object(POST_FIELDS);

export const commentSchema = object(COMMENT_FIELDS);

export const signInSchema = object({
  ...CREDENTIAL_FIELDS,
  accepted: boolean().when('create', ([create], accepted) =>
    create ? accepted.isTrue('Accept the community rules to join.') : accepted,
  ),
});
