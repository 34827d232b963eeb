import { memo, useCallback, useRef, useState } from 'react';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import {
  drawFromVial,
  reconstitutionFromVial,
  topUpFromVial,
} from '@/src/lib/calculators/forms/from-vial';
import { canTopUp, holdsLiquid } from '@/src/lib/calculators/stocked-vials';
import { DISCLAIMER } from '@/src/lib/draw/wording';
import { CombinedCalculator } from './CombinedCalculator';
import { VialChooser } from './components/VialChooser';
import { DrawCalculator } from './DrawCalculator';
import { EchoContext, useEchoListener } from './keyboard-echo';
import { ReconstitutionCalculator } from './ReconstitutionCalculator';
import { SyringeContext, useSyringeChoice } from './syringe-context';
import { TopUpCalculator } from './TopUpCalculator';
import { useCalculatorForms } from './useCalculatorForms';
import { useStockedVials } from './useStockedVials';

const KINDS = [
  { value: 'reconstitution', label: 'Reconstitution' },
  { value: 'draw', label: 'Mixing and draw' },
];

const PURPOSES = {
  reconstitution: 'Dissolve a powder in water or other diluent.',
  draw: 'Fill a syringe from a vial that is already liquid.',
};

// `form` names the form that a saved vial fills, and `accepts` the vials that can.
const MIXING = { form: 'reconstitution', fill: reconstitutionFromVial, accepts: Boolean };
const TOPPING_UP = { form: 'topUp', fill: topUpFromVial, accepts: canTopUp };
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
  return (
    <Column gap="xs">
      <Segmented label="Calculator" options={KINDS} value={kind} onChange={show} />
      <Text variant="caption" tone="muted" centred>
        {PURPOSES[kind]}
      </Text>
    </Column>
  );
});

export function CalculatorsScreen({ navigation, route }) {
  const kind = route.params?.kind === 'draw' ? 'draw' : 'reconstitution';
  const [modes, setModes] = useState(FIRST_MODES);
  const vials = useStockedVials();
  const forms = useCalculatorForms(vials);
  const choice = useSyringeChoice();
  const scrollRef = useRef(null);
  const { echo, report } = useEchoListener();
  const { Calculator, source } = MODES[modes[kind]];

  function fillFrom(vialId, { form, fill, accepts }) {
    const stocked = vials.withUsualDose(vialId);
    if (!accepts(stocked)) return;
    forms[form].replace((current) => fill(stocked, current));
    if (stocked.vial.syringeId) choice.showSyringe(stocked.vial.syringeId);
  }

  // Filled in while rendering, so that a vial's calculator never first appears blank.
  const link = `${route.params?.vialId} ${route.params?.mode}`;
  const [openedLink, setOpenedLink] = useState(null);
  if (link !== openedLink) {
    setOpenedLink(link);
    [MIXING, TOPPING_UP, DRAWING].forEach((each) => fillFrom(route.params?.vialId, each));
    if (route.params?.mode === 'topUp') setModes({ ...FIRST_MODES, reconstitution: 'topUp' });
  }

  const scrollToTop = useCallback(() => scrollRef.current?.scrollTo({ y: 0 }), []);

  const changeMode = useCallback(
    (mode) => {
      setModes((current) => ({ ...current, [kind]: mode }));
      scrollToTop();
    },
    [kind, scrollToTop],
  );

  function drawFrom(stocked, { dose, dosePart, iuPerMg }) {
    forms.draw.replace((current) => ({
      ...drawFromVial(stocked, current),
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
