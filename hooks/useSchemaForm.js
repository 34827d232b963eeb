import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** A form checked by a yup schema, whose tests can read `context`. */
export const useSchemaForm = ({ schema, defaultValues, context }) =>
  useForm({ resolver: yupResolver(schema), defaultValues, context });
