/**
 * Each dose of the form, as its parts need it: the `path` of its fields, its `values`, its
 * `reviewed` dose and `source`, and the means to `change` it or, beside others, `remove` it.
 */
export function doseSlots(form, { reviewed, sources }) {
  function setDoses(doses) {
    form.setValue('doses', doses, { shouldDirty: true });
    if (form.formState.submitCount) form.trigger('doses');
  }

  const all = form.getValues('doses');
  return all.map((values, index) => {
    const isThis = ({ key }) => key === values.key;
    const current = () => form.getValues('doses');
    return {
      form,
      path: `doses.${index}.`,
      number: all.length > 1 ? index + 1 : null,
      values,
      reviewed: reviewed[index],
      source: sources[index],
      change: (next) => setDoses(current().map((dose) => (isThis(dose) ? next(dose) : dose))),
      remove: () => setDoses(current().filter((dose) => !isThis(dose))),
    };
  });
}
