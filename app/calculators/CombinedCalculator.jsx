import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MAX_DRAWS, MIN_DRAWS } from '@/src/lib/draw/combined';
import { BLANK_DRAW, solveCombined } from '@/src/lib/calculators/forms/draw';
import { liquidIn } from '@/src/lib/calculators/stocked-vials';
import { CombinedDrawFields } from './components/CombinedDrawFields';
import { CombinedResult } from './components/CombinedResult';
import { withDoseIn } from './components/DoseFields';
import { DrawModes } from './components/DrawModes';
import { LastCombination } from './components/LastCombination';
import { LogButton } from './components/LogButton';
import { Working } from './components/Working';
import { useSyringe } from './syringe-context';
import { useOpenLog } from './useOpenLog';

export function CombinedCalculator({ forms, vials, mode, onMode }) {
  const { form: draws, replace } = forms.combined;
  const { syringe } = useSyringe();
  const openLog = useOpenLog();
  const sources = draws.map(({ vialId, unstocked }) => {
    const stocked = vials.find(vialId);
    return { stocked, peptide: (stocked ?? unstocked)?.peptide };
  });
  const answer = solveCombined(
    draws,
    syringe,
    sources.map(({ stocked }) => liquidIn(stocked)),
  );

  const fixDose = (index, fix) =>
    replace(draws.map((draw, at) => (at === index ? { ...draw, ...withDoseIn(fix)(draw) } : draw)));
  const logAll = () =>
    openLog(...answer.combined.pulls.map((plan, index) => ({ plan, ...sources[index] })));

  return (
    <>
      <Card>
        <DrawModes mode={mode} onMode={onMode} />
        {draws.every((draw) => draw === BLANK_DRAW) ? (
          <LastCombination vials={vials} onTake={replace} />
        ) : null}
        {draws.map((draw, index) => (
          <CombinedDrawFields
            key={index}
            index={index}
            form={draw}
            setDraws={replace}
            vials={vials}
            canRemove={draws.length > MIN_DRAWS}
          />
        ))}
        {draws.length < MAX_DRAWS ? (
          <Button
            title="Add a draw"
            icon="add"
            kind="quiet"
            onPress={() => replace([...draws, BLANK_DRAW])}
          />
        ) : null}
      </Card>
      <CombinedResult answer={answer} sources={sources} onFix={fixDose} />
      <LogButton title="Log these doses" kind="primary" plan={answer.combined} onPress={logAll} />
      <Working listSteps={answer.listSteps} warnings={answer.combined?.allWarnings} />
    </>
  );
}
