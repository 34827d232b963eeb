import { boolean, object, string } from 'yup';

export const MAX_POST = 2000;
export const MAX_COMMENT = 1000;

export const signInSchema = object({
  create: boolean(),
  email: string().trim().required('Enter your email.').email('Enter a valid email.'),
  password: string().min(8, 'Use at least 8 characters.').max(200, 'Use at most 200 characters.'),
  displayName: string().when('create', ([create], name) =>
    create ? name.trim().required('Enter a name.').max(40, 'Use at most 40 characters.') : name,
  ),
});
