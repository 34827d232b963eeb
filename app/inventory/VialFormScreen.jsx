import { PeptidePicker } from '@/components/peptides/PeptidePicker';
import { screenOfRecord } from '@/components/screenOfRecord';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { FormField } from '@/components/ui/FormField';
import { NumberField } from '@/components/ui/NumberField';
import { Screen } from '@/components/ui/Screen';
import { Toggle } from '@/components/ui/Toggle';
import { useAct, useStore } from '@/context/data';
import { useToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import { fill } from '@/hooks/useSchemaForm';
import { useScreenForm } from '@/hooks/useScreenForm';
import { FIELDS } from '@/src/lib/numbers/fields';
import { dayOf } from '@/src/lib/time/days';
import { blendAmount, vialInput, vialSchema, vialValues } from '@/src/lib/vials/form';
import { addVials, editVial } from '@/src/store/actions/vials';
import { MixFields } from './components/MixFields';
import { RestockFields } from './components/RestockFields';

function Extras({ form, inUse }) {
  const { lowStock, iuPerMg, deadSpace } = form.formState.errors;
  const extra = (name, hint) => (
    <FormField as={NumberField} form={form} name={name} field={FIELDS[name]} hint={hint} optional />
  );
  return (
    <Disclosure
      title="More"
      summary="low-stock alert, IU per mg"
      forceOpen={Boolean(lowStock || iuPerMg || deadSpace)}
    >
      {extra('lowStock', '20% of the vial unless you set it.')}
      {extra('iuPerMg', 'From the label. It lets an IU dose come off a vial labelled in mg.')}
      {inUse ? extra('deadSpace', 'Lost in the syringe, and deducted with each dose.') : null}
    </Disclosure>
  );
}

function VialForm({ vial }) {
  const act = useAct();
  const toast = useToast();
  const now = useNow();
  const store = useStore();

  async function save(values) {
    const input = { ...vialInput(values), vialId: vial?.id };
    const { ok } = await act(vial ? editVial : addVials, input);
    if (ok) toast({ text: 'Vial saved' });
    return ok;
  }

  const { form, submit } = useScreenForm({
    schema: vialSchema,
    defaultValues: vialValues(vial, now),
    context: { vial, today: dayOf(now) },
    save,
  });
  const { amount, inUse, printedExpiry } = form.watch();

  function fillBlendAmount(peptideId) {
    const entry = blendAmount(store.getState().peptides.get(peptideId));
    if (entry && !amount.text) fill(form, { amount: entry });
  }

  return (
    <Screen
      title={vial ? 'Edit vial' : 'Add vial'}
      footer={<Button title="Save vial" kind="primary" onPress={submit} />}
    >
      <Card>
        <FormField as={PeptidePicker} form={form} name="peptideId" onChange={fillBlendAmount} />
        <FormField as={NumberField} form={form} name="amount" field={FIELDS.vialAmount} />
        <RestockFields form={form} withCount={!vial} />
      </Card>
      {!vial || inUse ? (
        <Card>
          {vial ? null : (
            <FormField
              as={Toggle}
              form={form}
              name="inUse"
              label="Already mixed or opened"
              detail="One vial starts in use. Any others stay sealed."
            />
          )}
          {inUse ? (
            <MixFields form={form} vial={vial} amount={amount} printedExpiry={printedExpiry} />
          ) : null}
        </Card>
      ) : null}
      <Extras form={form} inUse={inUse} />
    </Screen>
  );
}

export const VialFormScreen = screenOfRecord('vial', 'vials', VialForm);
