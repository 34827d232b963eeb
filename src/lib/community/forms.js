// Each schema is built when its form opens, so that starting the app costs none of them.
import { boolean, object } from 'yup';
import { commentFields, credentialFields, postFields } from '@/server/src/input/fields';

export const postSchema = () => object(postFields());

export const commentSchema = () => object(commentFields());

export const signInSchema = () =>
  object({
    ...credentialFields(),
    accepted: boolean().when('create', ([create], accepted) =>
      create ? accepted.isTrue('Accept the community rules to join.') : accepted,
    ),
  });
