import { useController } from 'react-hook-form';

/** Joins an input that takes `value`, `onChange` and `error` to one field of a form. */
export function FormField({ as: Input, form, name, onChange, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        const previous = field.value;
        field.onChange(value);
        onChange?.(value, previous);
      }}
      {...props}
    />
  );
}
