import { fill } from '@/hooks/useSchemaForm';

/** Joins the label's components to a react-hook-form form that holds `labelValues`. */
export function useLabel(form) {
  return {
    values: form.watch(),
    errors: form.formState.errors,
    onChange(changes) {
      form.setValues(changes, { shouldDirty: true });
      fill(form, changes);
    },
  };
}
