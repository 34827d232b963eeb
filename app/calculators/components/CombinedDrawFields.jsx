import { memo } from 'react';
import { Doubt } from '@/components/labels/Doubt';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { BLANK_DRAW, numberedFields, solveOneOfSeveral } from '@/src/lib/calculators/forms/draw';
import { drawFromVial } from '@/src/lib/calculators/forms/from-vial';
import { holdsLiquid, liquidIn } from '@/src/lib/calculators/stocked-vials';
import { MAX_DRAWS } from '@/src/lib/draw/combined';
import { useSyringe } from '../syringe-context';
import { BandSwatch } from './BandSwatch';
import { DoseFields, IuPerMgField } from './DoseFields';
import { LinkedVial } from './LinkedVial';
import { SourceFields } from './SourceFields';
import { VialChooser } from './VialChooser';

/** Memoised, so that a key typed into one draw leaves the fields of the others alone. */
export const CombinedDrawFields = memo(function CombinedDrawFields(props) {
  const { index, form, setDraws, vials, canRemove } = props;
  const replace = (next) =>
    setDraws((draws) => draws.map((draw, at) => (at === index ? next : draw)));
  const change = (changes) => replace({ ...form, ...changes });
  const remove = () => setDraws((draws) => draws.filter((_, at) => at !== index));
  const fields = numberedFields(index);
  const stocked = vials.find(form.vialId);
  const stockedMix = liquidIn(stocked);
  const { syringe } = useSyringe();
  const { mix, doubt, needsIuPerMg } = solveOneOfSeveral(form, index, { stockedMix, syringe });
  return (
    <>
      <Row nowrap>
        <BandSwatch index={index} />
        <Text variant="strong" level={2} grow>
          Draw {index + 1}
        </Text>
        <VialChooser
          vials={vials.all.filter(holdsLiquid)}
          label={`Use a vial for draw ${index + 1}`}
          onChoose={(vialId) => replace(drawFromVial(vials.withUsualDose(vialId), form))}
        />
        {canRemove ? (
          <Button
            icon="trash-outline"
            label={`Remove draw ${index + 1}`}
            kind="quiet"
            onPress={remove}
          />
        ) : null}
      </Row>
      <LinkedVial stocked={stocked} form={form} blankForm={BLANK_DRAW} replace={replace} />
      <DoseFields
        label={fields.doseOrDraw.label}
        form={form}
        change={change}
        stocked={stocked}
        mix={mix}
      />
      {stockedMix ? null : (
        <SourceFields
          form={form}
          change={change}
          fields={fields}
          suffix={`, for draw ${index + 1}`}
        />
      )}
      {doubt ? <Doubt doubt={doubt} onChange={change} /> : null}
      <IuPerMgField field={fields.iuPerMg} form={form} change={change} isNeeded={needsIuPerMg} />
      {index + 1 < MAX_DRAWS ? <Divider /> : null}
    </>
  );
});
