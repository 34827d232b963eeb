import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useToast } from '@/context/toast';
import { useConfirmLeaving } from './useConfirmLeaving';
import { useSchemaForm } from './useSchemaForm';

/**
 * A form that is a whole screen. `submit` checks it and calls `save(values)`; if that answers true
 * the screen closes, by `exit` if given. `leave` closes it as it is, and `leaveFor(go)` does so
 * by another route. Any other way out asks first when it has changes.
 */
export function useScreenForm({ save, exit, ...options }) {
  const form = useSchemaForm(options);
  const navigation = useNavigation();
  const mayLeave = useConfirmLeaving(form);
  const toast = useToast();
  const finished = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (finished.current || (await mayLeave())) navigation.dispatch(data.action);
  });

  function leaveFor(go) {
    finished.current = true;
    go();
  }

  const leave = () => leaveFor(exit ?? navigation.goBack);

  const submit = form.handleSubmit(
    async (values) => {
      if (!finished.current && (await save(values))) leave();
    },
    () => toast({ text: 'Check the fields marked in red.' }),
  );

  return { form, submit, leave, leaveFor };
}
