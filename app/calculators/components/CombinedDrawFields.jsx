import { memo } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { BLANK_DRAW, numberedFields } from '@/src/lib/calculators/forms/draw';
import { drawFromVial } from '@/src/lib/calculators/forms/from-vial';
import { holdsLiquid, liquidIn } from '@/src/lib/calculators/saved-vials';
import { replaceAt } from '@/src/lib/lists';
import { BandSwatch } from './BandSwatch';
import { DoseFields, IuPerMgField } from './DoseFields';
import { LinkedVial } from './LinkedVial';
import { VialChooser } from './VialChooser';
import { ConcentrationField } from './VialFields';

/** Memoised, so that a key typed into one draw leaves the fields of the others alone. */
export const CombinedDrawFields = memo(function CombinedDrawFields(props) {
  const { index, form, setDraws, vials, needsIuPerMg, canRemove } = props;
  const replace = (next) => setDraws((draws) => replaceAt(draws, index, next));
  const change = (changes) => replace({ ...form, ...changes });
  const remove = () => setDraws((draws) => draws.filter((_, at) => at !== index));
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
        {canRemove ? (
          <Button
            icon="trash-outline"
            label={`Remove draw ${index + 1}`}
            kind="quiet"
            onPress={remove}
          />
        ) : null}
      </Row>
      <LinkedVial saved={saved} form={form} blankForm={BLANK_DRAW} replace={replace} />
      <DoseFields field={fields.dose} usualUnit="mcg" form={form} change={change} saved={saved} />
      {savedMix ? null : (
        <ConcentrationField field={fields.concentration} form={form} change={change} />
      )}
      <IuPerMgField field={fields.iuPerMg} form={form} change={change} isNeeded={needsIuPerMg} />
    </>
  );
});
