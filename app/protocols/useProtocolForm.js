import { useState } from 'react';
import { useAct } from '@/context/data';
import { useAskForAlerts } from '@/hooks/useAskForAlerts';
import { fill } from '@/hooks/useSchemaForm';
import { useScreenForm } from '@/hooks/useScreenForm';
import { drawSourceOf } from '@/src/lib/protocols/draw-source';
import { protocolInput, protocolSchema } from '@/src/lib/protocols/form';
import { copyValues, doseValuesFor, editValues, newValues } from '@/src/lib/protocols/form-values';
import { saveProtocol } from '@/src/store/actions/protocols';

const describeSaving = ({ staysEnded }) =>
  staysEnded ? 'Protocol saved. It has ended, so run it again to be reminded.' : 'Protocol saved';

function firstValues(state, protocol, params, now) {
  if (protocol) return editValues(state, protocol);
  const original = state.protocols.get(params.copyOf);
  return original ? copyValues(state, original, now) : newValues(state, params, now);
}

/** The editor's form, the `source` that its doses are drawn with, and what a new peptide does. */
export function useProtocolForm({ state, protocol, params = {}, now }) {
  const act = useAct();
  const askForAlerts = useAskForAlerts();
  const [defaultValues] = useState(() => firstValues(state, protocol, params, now));
  const [peptideId, setPeptideId] = useState(defaultValues.peptideId);
  const source = drawSourceOf(state, peptideId, now);

  const screenForm = useScreenForm({
    schema: protocolSchema,
    defaultValues,
    context: { source },
    async save(values) {
      const input = { id: protocol?.id, ...protocolInput(values, source) };
      const { ok } = await act(saveProtocol, input, { form, done: describeSaving });
      if (ok && !protocol) askForAlerts();
      return ok;
    },
  });
  const { form } = screenForm;

  // One peptide's dose is never carried over to another. A dose typed before the first choice stays.
  function onPeptide(next, previous) {
    setPeptideId(next);
    if (next === previous || (!previous && form.getValues('dose').text)) return;
    fill(form, doseValuesFor(state, next, now));
  }

  return { ...screenForm, source, onPeptide };
}
