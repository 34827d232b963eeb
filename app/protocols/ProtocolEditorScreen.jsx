import { DoseFields } from '@/components/doses/DoseFields';
import { PeptidePicker } from '@/components/peptides/PeptidePicker';
import { screenOfRecord } from '@/components/screenOfRecord';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { MenuButton } from '@/components/ui/MenuButton';
import { MomentField } from '@/components/ui/MomentField';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAct, useData } from '@/context/data';
import { useToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import { useScreenForm } from '@/hooks/useScreenForm';
import { doseEntry } from '@/src/lib/doses/form';
import { protocolInput, protocolSchema, protocolValues } from '@/src/lib/protocols/form';
import { nameOf } from '@/src/lib/schedule/protocols';
import { capitalise } from '@/src/lib/words';
import { saveProtocol } from '@/src/store/actions/protocols';
import { PatternFields } from './components/PatternFields';
import { TimeFields } from './components/TimeFields';
import { useProtocolActions } from './useProtocolActions';

const STAYS_ENDED = 'Protocol saved. It has ended, so create a new one to be reminded.';

function ProtocolMenu({ protocol, name, beforeDelete }) {
  const { toggle, end, remove } = useProtocolActions(protocol, { beforeDelete });
  return <MenuButton kind="quiet" title={name} actions={[toggle, end, remove]} />;
}

function ProtocolEditor({ protocol }) {
  const state = useData();
  const act = useAct();
  const toast = useToast();
  const { form, submit, leave } = useScreenForm({
    schema: protocolSchema,
    defaultValues: protocolValues(state, protocol, useNow()),
    async save(values) {
      const input = { id: protocol?.id, ...protocolInput(values) };
      const { ok, result } = await act(saveProtocol, input, { form });
      if (ok) toast({ text: result.staysEnded ? STAYS_ENDED : 'Protocol saved' });
      return ok;
    },
  });

  return (
    <Screen
      title={protocol ? 'Edit protocol' : 'New protocol'}
      overline={protocol && protocol.status !== 'active' && capitalise(protocol.status)}
      action={
        protocol && (
          <ProtocolMenu protocol={protocol} name={nameOf(state, protocol)} beforeDelete={leave} />
        )
      }
      footer={<Button title="Save protocol" kind="primary" onPress={submit} />}
    >
      <Card>
        <FormField
          as={PeptidePicker}
          withAbout
          form={form}
          name="peptideId"
          dosePart={form.watch('part')}
          onChange={(next, previous) => previous && form.setValues(doseEntry(null))}
        />
        <DoseFields form={form} peptide={state.peptides.get(form.watch('peptideId'))} />
        <FormField
          as={TextField}
          form={form}
          name="name"
          label="Name"
          hint="Optional. The peptide’s name if left blank."
        />
      </Card>
      <Card title="Schedule">
        <PatternFields form={form} />
        <TimeFields form={form} />
        <FormField as={MomentField} form={form} name="startDate" label="Start date" />
        <FormField
          as={MomentField}
          form={form}
          name="endDate"
          label="End date"
          optional
          hint="Optional. This day is included."
        />
      </Card>
    </Screen>
  );
}

export const ProtocolEditorScreen = screenOfRecord('protocol', 'protocols', ProtocolEditor);
