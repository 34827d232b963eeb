import { StyleSheet } from 'react-native';
import { AmountField } from '@/components/AmountField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/tokens';
import {
  MAX_DOSES,
  otherDoseField,
  shownDose,
  typedDose,
} from '@/src/lib/calculators/forms/diluent';
import { FIELDS } from '@/src/lib/numbers/fields';
import { blank } from '@/src/lib/numbers/read';
import { DiluentOptions } from './DiluentOptions';
import { Divider } from '@/components/ui/Divider';
import { DrawField } from './DrawField';
import { ResultFrame, Waiting } from './ResultFrame';

const GOALS = [
  { value: 'marks', label: 'Land on a mark' },
  { value: 'draw', label: 'Choose the units' },
];

function OtherDoses({ doses, unit, onChange }) {
  const changeDose = (index, typed) =>
    onChange(doses.map((dose, at) => (at === index ? typedDose(typed, unit) : dose)));
  return (
    <>
      {doses.map((entry, index) => (
        <AmountField
          key={index}
          field={otherDoseField(index)}
          usualUnit={unit}
          value={shownDose(entry, unit)}
          onChange={(typed) => changeDose(index, typed)}
          inline
          optional
        />
      ))}
      {doses.length + 1 < MAX_DOSES ? (
        <Row>
          <Button
            title="Add another dose"
            icon="add"
            kind="quiet"
            onPress={() => onChange([...doses, blank()])}
          />
        </Row>
      ) : null}
    </>
  );
}

export function DiluentFinder(props) {
  const { finder, change, answer, doseUnit, vialId, onLabelChange, onTake } = props;
  return (
    <ResultFrame title="How much diluent?" vialId={vialId}>
      <Segmented
        label="What to aim for"
        options={GOALS}
        value={finder.goal}
        onChange={(goal) => change({ goal })}
        style={styles.goals}
      />
      {finder.goal === 'marks' ? (
        <OtherDoses
          doses={finder.otherDoses}
          unit={doseUnit}
          onChange={(otherDoses) => change({ otherDoses })}
        />
      ) : (
        <DrawField
          field={FIELDS.wantedDraw}
          value={finder.wantedDraw}
          onChange={(wantedDraw) => change({ wantedDraw })}
        />
      )}
      {answer.doses ? (
        <DiluentOptions answer={answer} onTake={onTake} />
      ) : (
        <Waiting answer={answer} change={onLabelChange} />
      )}
      <Divider />
      <NumberField
        field={FIELDS.vialCapacity}
        value={finder.capacity}
        onChange={(capacity) => change({ capacity })}
        inline
      />
    </ResultFrame>
  );
}

const styles = StyleSheet.create({ goals: { marginTop: space.xs } });
