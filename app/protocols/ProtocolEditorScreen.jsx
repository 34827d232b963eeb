import { DoseFields } from '@/components/doses/DoseFields';
import { PeptidePicker } from '@/components/peptides/PeptidePicker';
import { PatternFields } from '@/components/protocols/PatternFields';
import { TimeFields } from '@/components/protocols/TimeFields';
import { screenOfRecord } from '@/components/screenOfRecord';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FooterNote } from '@/components/ui/FooterNote';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { MenuButton } from '@/components/ui/MenuButton';
import { MomentField } from '@/components/ui/MomentField';
import { SecondFrame, useIsPastFirstFrame } from '@/components/ui/SecondFrame';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { dosesIn } from '@/src/lib/protocols/form';
import { NO_PREVIEW, previewOf } from '@/src/lib/protocols/preview';
import { nameOf } from '@/src/lib/schedule/protocols';
import { vialOption } from '@/src/lib/vials/names';
import { capitalise } from '@/src/lib/words';
import { CourseFields } from './components/CourseFields';
import { NextDoses } from './components/NextDoses';
import { PlannedDraw } from './components/PlannedDraw';
import { StepFields } from './components/StepFields';
import { SyringeMates } from './components/SyringeMates';
import { useProtocolActions } from './useProtocolActions';
import { useProtocolForm } from './useProtocolForm';

function ProtocolMenu({ protocol, name, onDeleted }) {
  const { toggle, end, remove } = useProtocolActions(protocol, { onDeleted });
  return <MenuButton kind="quiet" title={name} actions={[toggle, end, remove]} />;
}

function ProtocolEditor({ protocol, route: { params } }) {
  const state = useData();
  const now = useNow();
  const { form, submit, leave, source, onPeptide } = useProtocolForm({
    state,
    protocol,
    params,
    now,
  });
  const values = form.watch();
  const doses = dosesIn(values, source);
  // Planning the next doses is slow, so the fields are drawn first.
  const preview = useIsPastFirstFrame()
    ? previewOf(state, { id: protocol?.id, values, source }, now)
    : NO_PREVIEW;
  const isStopped = protocol && protocol.status !== 'active';
  const first = !isStopped && preview.next?.[0];

  return (
    <FormScreen
      form={form}
      title={protocol ? 'Edit protocol' : 'New protocol'}
      overline={isStopped && capitalise(protocol.status)}
      action={
        protocol && (
          <ProtocolMenu protocol={protocol} name={nameOf(state, protocol)} onDeleted={leave} />
        )
      }
      footer={
        <>
          {first ? <FooterNote text={`Next: ${first}`} /> : null}
          <Button title="Save protocol" kind="primary" onPress={submit} />
        </>
      }
    >
      <Card>
        <FormField
          as={PeptidePicker}
          withAbout
          form={form}
          name="peptideId"
          dosePart={values.part}
          onChange={onPeptide}
        />
        <DoseFields
          form={form}
          peptide={state.peptides.get(values.peptideId)}
          mix={source.mix}
          syringe={source.syringe}
        />
        <PlannedDraw dose={doses[0]} source={source} />
        {source.mix?.concentration ? (
          <Text variant="caption" tone="muted">
            {`Drawn from your vial: ${vialOption(state, source.vial, now).label}`}
          </Text>
        ) : null}
        <StepFields form={form} source={source} doses={doses} starts={preview.stepStarts} />
      </Card>
      <Card title="Schedule">
        <PatternFields form={form} />
        <TimeFields form={form} />
        <SecondFrame>
          <FormField as={MomentField} form={form} name="startDate" label="Start date" />
          <FormField
            as={MomentField}
            form={form}
            name="endDate"
            label="End date"
            optional
            hint="Optional. This day is included."
          />
        </SecondFrame>
      </Card>
      <SecondFrame>
        <CourseFields form={form} />
        <SyringeMates form={form} state={state} id={protocol?.id} />
        <NextDoses preview={preview} status={protocol?.status} />
        <Card>
          <FormField
            as={TextField}
            form={form}
            name="name"
            label="Name"
            hint="Optional. The peptide’s name if left blank."
          />
        </Card>
      </SecondFrame>
    </FormScreen>
  );
}

export const ProtocolEditorScreen = screenOfRecord('protocol', 'protocols', ProtocolEditor);
