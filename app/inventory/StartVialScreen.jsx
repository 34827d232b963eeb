import { useState } from 'react';
import { DiluentField, FormChoice, LabelFields } from '@/components/labels/LabelFields';
import { LabelSummary } from '@/components/labels/LabelSummary';
import { useLabel } from '@/components/labels/useLabel';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Toggle } from '@/components/ui/Toggle';
import { useAct, useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { useScreenForm } from '@/hooks/useScreenForm';
import { writeDeadSpace } from '@/src/lib/draw/wording';
import { FIELDS } from '@/src/lib/numbers/fields';
import { readNumber } from '@/src/lib/numbers/read';
import { dayOf } from '@/src/lib/time/days';
import { writeExpiry, writeLeft } from '@/src/lib/vials/describe';
import {
  figuresOf,
  previewNewUnits,
  startInput,
  startSchema,
  startValues,
} from '@/src/lib/vials/forms/opening';
import { writeVialName } from '@/src/lib/vials/names';
import { lastOpened, spentVial } from '@/src/lib/vials/next-vial';
import { syringeOf } from '@/src/lib/vials/opening';
import { isExpired } from '@/src/lib/vials/stock';
import { factLine } from '@/src/lib/words';
import { startVial } from '@/src/store/actions/vials';
import { DRAWING_FIELDS, DrawingFields, OpenedOn, UseBy } from './components/OpeningFields';
import { SaveFooter } from './components/SaveFooter';
import { VialHeading, vialTask } from './components/vialTask';

function StartForm({ title, vial, params }) {
  const act = useAct();
  const now = useNow();
  const state = useData();
  // Read once, since starting the vial changes all three.
  const [{ defaultValues, last, old }] = useState(() => ({
    defaultValues: startValues(state, vial, params, now),
    last: lastOpened(state, vial.peptideId),
    old: spentVial(state, vial.peptideId, now),
  }));

  const { form, submit } = useScreenForm({
    schema: startSchema,
    defaultValues,
    context: { vial, today: dayOf(now) },
    async save(values) {
      const discardId = values.discardsOld ? old.id : null;
      const input = { ...startInput(values), vialId: vial.id, discardId };
      return (await act(startVial, input, { form, done: 'Vial in use' })).ok;
    },
  });
  const label = useLabel(form);
  const { values, errors } = label;
  const syringe = syringeOf(state, values);
  const isPowder = values.form === 'powder';
  const deadSpace = writeDeadSpace(readNumber(values.deadSpace, FIELDS.deadSpace).value);
  const warning = [
    isExpired(vial, now) && `This vial ${writeExpiry(vial, now)}.`,
    previewNewUnits(state, vial.peptideId, values),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <FormScreen
      form={form}
      title={title}
      footer={<SaveFooter title="Start this vial" warning={warning} onPress={submit} />}
    >
      <Card>
        <VialHeading
          vial={vial}
          detail={factLine(writeVialName(state, vial, now), writeExpiry(vial, now))}
        />
        <FormChoice {...label} />
        <LabelFields {...label} />
        {isPowder ? <DiluentField {...label} optional /> : null}
        <LabelSummary
          {...label}
          figures={figuresOf(values)}
          vial={isPowder ? (last ?? vial) : vial}
          syringe={syringe}
        />
      </Card>
      <Card>
        <UseBy form={form} printedExpiry={vial.printedExpiry} />
        <OpenedOn form={form} />
        {old ? (
          <FormField
            as={Toggle}
            form={form}
            name="discardsOld"
            label="Discard the last vial"
            detail={factLine(`${writeLeft(old)} left`, writeExpiry(old, now))}
          />
        ) : null}
      </Card>
      <Disclosure
        title="More"
        summary={factLine(syringe.name, deadSpace || 'no dead space')}
        forceOpen={
          (isPowder && Boolean(values.labelConcentration.text)) ||
          DRAWING_FIELDS.some((name) => errors[name])
        }
      >
        <DrawingFields form={form} syringe={syringe} />
      </Disclosure>
    </FormScreen>
  );
}

export const StartVialScreen = vialTask(
  {
    title: 'Start using',
    appliesTo: ({ state }) => state === 'on_hand',
    obstacle: {
      title: 'This vial is not sealed',
      text: 'Only a sealed vial can be started. Edit this one to change its mix.',
    },
  },
  StartForm,
);
