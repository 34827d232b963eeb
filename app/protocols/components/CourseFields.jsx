import { Disclosure } from '@/components/ui/Disclosure';
import { FormField } from '@/components/ui/FormField';
import { NumberField } from '@/components/ui/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { COURSE_FIELDS, courseWeeksOf } from '@/src/lib/protocols/form';

const COURSES = [
  { value: 'none', label: 'No course' },
  { value: 'once', label: 'Once' },
  { value: 'repeating', label: 'Repeating' },
];

/** Weeks on and weeks off, folded away until the user wants them. */
export function CourseFields({ form }) {
  const weeks = courseWeeksOf({ course: form.watch('course') });
  return (
    <Disclosure title="Course" summary="Weeks on and off" forceOpen={weeks.length > 0}>
      <FormField as={Segmented} form={form} name="course" label="Course" options={COURSES} />
      {weeks.map((name) => (
        <FormField
          key={name}
          as={NumberField}
          form={form}
          name={name}
          field={COURSE_FIELDS[name]}
        />
      ))}
      <Text variant="caption" tone="muted">
        Weeks count from the start date, through pauses too.
      </Text>
    </Disclosure>
  );
}
