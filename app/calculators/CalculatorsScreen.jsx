import { memo, useCallback, useRef, useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import {
  drawFromVial,
  reconstitutionFromVial,
  topUpFromVial,
} from '@/src/lib/calculators/forms/from-vial';
import { holdsLiquid } from '@/src/lib/calculators/saved-vials';
import { DISCLAIMER } from '@/src/lib/draw/wording';
import { CombinedCalculator } from './CombinedCalculator';
import { VialChooser } from './components/VialChooser';
import { DrawCalculator } from './DrawCalculator';
import { EchoContext, useEchoListener } from './keyboard-echo';
import { ReconstitutionCalculator } from './ReconstitutionCalculator';
import { SyringeContext, useSyringeChoice } from './syringe-context';
import { TopUpCalculator } from './TopUpCalculator';
import { useCalculatorForms } from './useCalculatorForms';
import { useSavedVials } from './useSavedVials';

const KINDS = [
  { value: 'reconstitution', label: 'Reconstitution' },
  { value: 'draw', label: 'Mixing and draw' },
];

// `form` names the form that a saved vial fills, and `accepts` the vials that can.
const MIXING = { form: 'reconstitution', fill: reconstitutionFromVial, accepts: Boolean };
const TOPPING_UP = { form: 'topUp', fill: topUpFromVial, accepts: holdsLiquid };
const DRAWING = { form: 'draw', fill: drawFromVial, accepts: holdsLiquid };

const MODES = {
  mix: { Calculator: ReconstitutionCalculator, source: MIXING },
  topUp: { Calculator: TopUpCalculator, source: TOPPING_UP },
  doseToDraw: { Calculator: DrawCalculator, source: DRAWING },
  drawToDose: { Calculator: DrawCalculator, source: DRAWING },
  combined: { Calculator: CombinedCalculator },
};

const FIRST_MODES = { reconstitution: 'mix', draw: 'doseToDraw' };

const Kinds = memo(function Kinds({ kind, navigation }) {
  const show = (chosen) => navigation.setParams({ kind: chosen });
  return <Segmented label="Calculator" options={KINDS} value={kind} onChange={show} />;
});

export function CalculatorsScreen({ navigation, route }) {
  const kind = route.params?.kind === 'draw' ? 'draw' : 'reconstitution';
  const [modes, setModes] = useState(FIRST_MODES);
  const vials = useSavedVials();
  const forms = useCalculatorForms(vials);
  const choice = useSyringeChoice();
  const scrollRef = useRef(null);
  const { echo, report } = useEchoListener();
  const { Calculator, source } = MODES[modes[kind]];

  function fillFrom(vialId, { form, fill }) {
    const saved = vials.withUsualDose(vialId);
    if (!saved) return;
    forms[form].replace((current) => fill(saved, current));
    if (saved.vial.syringeId) choice.showSyringe(saved.vial.syringeId);
  }

  // Filled in while rendering, so that a vial's calculator never first appears blank.
  const [openedVialId, setOpenedVialId] = useState(undefined);
  if (route.params?.vialId !== openedVialId) {
    setOpenedVialId(route.params?.vialId);
    [MIXING, TOPPING_UP, DRAWING].forEach((each) => fillFrom(route.params?.vialId, each));
  }

  const scrollToTop = useCallback(() => scrollRef.current?.scrollTo({ y: 0 }), []);

  const changeMode = useCallback(
    (mode) => {
      setModes((current) => ({ ...current, [kind]: mode }));
      scrollToTop();
    },
    [kind, scrollToTop],
  );

  function drawFrom(saved, { dose, dosePart, iuPerMg }) {
    forms.draw.replace((current) => ({
      ...drawFromVial(saved, current),
      dose,
      dosePart,
      iuPerMg,
    }));
    setModes(FIRST_MODES);
    navigation.setParams({ kind: 'draw' });
    scrollToTop();
  }

  return (
    <SyringeContext value={choice}>
      <Screen
        title="Calculators"
        scrollRef={scrollRef}
        footer={
          echo ? (
            <Text testID="keyboard-echo" variant="heading" tone="accent" centred>
              {echo}
            </Text>
          ) : null
        }
        action={
          source ? (
            <VialChooser
              vials={vials.all.filter(source.accepts)}
              onChoose={(vialId) => fillFrom(vialId, source)}
            />
          ) : null
        }
      >
        <Kinds kind={kind} navigation={navigation} />
        <EchoContext value={report}>
          <Calculator
            forms={forms}
            vials={vials}
            mode={modes[kind]}
            onMode={changeMode}
            onDraw={drawFrom}
            scrollToTop={scrollToTop}
          />
        </EchoContext>
        <Text variant="caption" tone="muted" centred>
          {DISCLAIMER}
        </Text>
      </Screen>
    </SyringeContext>
  );
}
