import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** A form checked by a yup schema, whose tests can read `context`. */
export const useSchemaForm = ({ schema, defaultValues, context }) =>
  useForm({ resolver: yupResolver(schema), defaultValues, context });

/** Sets some of a form's values for the user, so that errors they mend go as if they were typed. */
export function fill(form, values) {
  form.setValues(values);
  const invalid = Object.keys(values).filter((name) => form.getFieldState(name).invalid);
  if (invalid.length) form.trigger(invalid);
}
