import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { BLANK_DRAW, numberedFields } from '@/src/lib/calculators/forms/draw';
import { drawFromVial, withoutVial } from '@/src/lib/calculators/forms/from-vial';
import { holdsLiquid, liquidIn } from '../useSavedVials';
import { AmountField } from './AmountField';
import { BandSwatch } from './BandSwatch';
import { DoseFields, IuPerMgField } from './DoseFields';
import { LinkedVial } from './LinkedVial';
import { VialChooser } from './VialChooser';

export function CombinedDrawFields({
  index,
  form,
  change,
  replace,
  vials,
  needsIuPerMg,
  onRemove,
}) {
  const fields = numberedFields(index);
  const saved = vials.find(form.vialId);
  const savedMix = liquidIn(saved);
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
        {onRemove ? (
          <Button
            icon="trash-outline"
            label={`Remove draw ${index + 1}`}
            kind="quiet"
            onPress={onRemove}
          />
        ) : null}
      </Row>
      <LinkedVial saved={saved} onClear={() => replace(withoutVial(BLANK_DRAW, form))} />
      <DoseFields
        field={fields.dose}
        usualUnit="mcg"
        form={form}
        change={change}
        parts={savedMix?.parts}
      />
      {savedMix ? null : (
        <AmountField
          field={fields.concentration}
          usualUnit="mcg/mL"
          value={form.concentration}
          onChange={(concentration) => change({ concentration })}
        />
      )}
      <IuPerMgField field={fields.iuPerMg} form={form} change={change} isNeeded={needsIuPerMg} />
    </>
  );
}
