import { FirstRunSteps } from '@/components/first-run/FirstRunSteps';
import { useFirstRun } from '@/components/first-run/useFirstRun';
import { DiluentField, FormChoice, LabelFields } from '@/components/labels/LabelFields';
import { LabelSummary } from '@/components/labels/LabelSummary';
import { useLabel } from '@/components/labels/useLabel';
import { PeptidePicker } from '@/components/peptides/PeptidePicker';
import { screenOfRecord } from '@/components/screenOfRecord';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useAct, useData, useStore } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { fill } from '@/hooks/useSchemaForm';
import { useScreenForm } from '@/hooks/useScreenForm';
import { dayOf } from '@/src/lib/time/days';
import { writeDone } from '@/src/lib/vials/describe';
import { figuresOf, previewNewUnits } from '@/src/lib/vials/forms/opening';
import {
  amountFor,
  describeTopUps,
  lowStockField,
  vialInput,
  vialSchema,
  vialValues,
} from '@/src/lib/vials/forms/vial';
import { lastOpened } from '@/src/lib/vials/next-vial';
import { syringeOf } from '@/src/lib/vials/opening';
import { showAlert } from '@/src/services/push/alerts';
import { editVial } from '@/src/store/actions/vial-edit';
import { addVials } from '@/src/store/actions/vials';
import {
  DRAWING_FIELDS,
  DrawingFields,
  OpenedOn,
  OptionalNumber,
  UseBy,
} from './components/OpeningFields';
import { CountField, PURCHASE_FIELDS, PurchaseFields } from './components/PurchaseFields';
import { SaveFooter } from './components/SaveFooter';

const MORE_FIELDS = [...PURCHASE_FIELDS, ...DRAWING_FIELDS, 'note', 'lowStock'];

function More({ form, syringe }) {
  const values = form.watch();
  const { entry, units } = lowStockField(values);
  const hasStatedStrength = values.form === 'powder' && Boolean(values.labelConcentration.text);
  return (
    <Disclosure
      title="More"
      summary="expiry, source, lot, price, note"
      forceOpen={hasStatedStrength || MORE_FIELDS.some((name) => form.formState.errors[name])}
    >
      <PurchaseFields form={form} />
      <FormField as={TextField} form={form} name="note" label="Note" multiline />
      <OptionalNumber
        form={form}
        name="lowStock"
        value={entry}
        units={units}
        hint="20% of the vial unless you set it."
      />
      <DrawingFields form={form} syringe={syringe} />
    </Disclosure>
  );
}

function VialForm({ vial, route }) {
  const act = useAct();
  const now = useNow();
  const store = useStore();
  const state = useData();
  const { isFirstRun, exit } = useFirstRun();
  const start = { form: route.params?.form === 'liquid' ? 'liquid' : 'powder', isOpen: isFirstRun };

  const { form, submit } = useScreenForm({
    schema: vialSchema,
    defaultValues: vialValues(vial, now, vial ? null : start),
    context: { vial, today: dayOf(now) },
    exit,
    async save(values) {
      const done = ({ count }) => writeDone(count, 'saved');
      const action = vial ? editVial : addVials;
      const { ok, result } = await act(action, vialInput(values, vial), { form, done });
      for (const alert of result?.alerts ?? []) showAlert(alert);
      return ok;
    },
  });
  const label = useLabel(form);
  const { peptideId, amount, isOpen, printedExpiry } = label.values;
  const syringe = syringeOf(state, label.values);
  const isMixed = isOpen && label.values.form === 'powder';
  const topUps = describeTopUps(vial);

  const followPeptide = (id) =>
    fill(form, { amount: amountFor(store.getState().peptides.get(id), amount) });

  const summary = (
    <LabelSummary
      {...label}
      figures={figuresOf(label.values)}
      vial={vial ?? (peptideId && lastOpened(state, peptideId))}
      syringe={syringe}
    />
  );

  return (
    <FormScreen
      form={form}
      title={vial ? 'Edit vial' : 'Add vial'}
      footer={
        <SaveFooter
          title="Save vial"
          warning={vial ? null : previewNewUnits(state, peptideId, label.values)}
          onPress={submit}
        />
      }
    >
      {isFirstRun ? <FirstRunSteps current="vial" /> : null}
      {topUps ? <Notice text={topUps} /> : null}
      <Card>
        <FormChoice {...label} />
        <FormField
          as={PeptidePicker}
          form={form}
          name="peptideId"
          startsOpen={isFirstRun}
          onChange={followPeptide}
        />
        <LabelFields {...label} />
        {isMixed ? null : summary}
      </Card>
      {!vial || isOpen ? (
        <Card>
          {vial ? null : (
            <>
              <CountField form={form} />
              <FormField as={Toggle} form={form} name="isOpen" label="One is open now" />
            </>
          )}
          {isMixed ? <DiluentField {...label} optional /> : null}
          {isMixed ? summary : null}
          {isOpen ? <UseBy form={form} printedExpiry={printedExpiry} /> : null}
          {isOpen ? <OpenedOn form={form} /> : null}
        </Card>
      ) : null}
      <More form={form} syringe={syringe} />
    </FormScreen>
  );
}

export const VialFormScreen = screenOfRecord('vial', 'vials', VialForm);
