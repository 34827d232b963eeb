import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { writeConcentration } from '@/src/lib/calculators/concentration';
import { concentrationFact } from '@/src/lib/calculators/facts';
import { Divider } from './Divider';
import { Headline } from './Headline';
import { Waiting } from './ResultFrame';
import { UnitsChange } from './UnitsChange';

export function TopUpResult({ answer, peptide }) {
  const { before, mix, added, plan } = answer;
  if (!mix) return <Waiting answer={answer} />;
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
          to go from {writeConcentration(before.concentration, before.unit)} to
        </Text>
        {/* With a dose, the draw's card below carries the concentration's ID. */}
        <Headline id={plan ? undefined : id} {...concentration} />
      </Column>
      <UnitsChange peptide={peptide} mix={mix} />
    </>
  );
}
