import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { writeStrength } from '@/src/lib/draw/concentration';
import { concentrationFact } from '@/src/lib/calculators/facts';
import { Divider } from '@/components/ui/Divider';
import { Headline } from './Headline';
import { Waiting } from './ResultFrame';
import { UnitsChange } from './UnitsChange';

export function TopUpResult({ answer, peptide, change }) {
  const { before, mix, added, plan } = answer;
  if (!mix) return <Waiting answer={answer} change={change} />;
  const { id, ...concentration } = concentrationFact(mix);
  return (
    <>
      <Divider />
      <Column gap="xs">
        <Text>
          Add{' '}
          <Text testID="top-up-volume" variant="heading">
            {added}
          </Text>{' '}
          to reach
        </Text>
        {/* With a dose, the draw's card below carries the concentration's ID. */}
        <Headline id={plan ? undefined : id} {...concentration} />
        <Text variant="caption" tone="muted">
          Before the top-up: {writeStrength(before)}
        </Text>
      </Column>
      <UnitsChange peptide={peptide} mix={mix} />
    </>
  );
}
