import { DrawFigures } from '@/components/draw/DrawFigures';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { IuNote } from '@/components/draw/IuNote';
import { ExactSyringe, NearestMarks } from '@/components/draw/NearestMarks';
import { SyringeDrawing } from '@/components/syringe/SyringeDrawing';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { writeDraw } from '@/src/lib/draw/syringes';
import { writeGivenDose } from '@/src/lib/draw/wording';
import { writeDerived } from '@/src/lib/numbers/write';
import { factLine } from '@/src/lib/words';
import { useAnswerEcho } from '../keyboard-echo';
import { useSyringe } from '../syringe-context';
import { BandSwatch } from './BandSwatch';
import { BlendDelivery } from './Facts';
import { ResultFrame, Waiting } from './ResultFrame';

function Pull({ pull, index, peptide, onFix }) {
  const { syringe, dose, volumeMl, endMl } = pull;
  return (
    <Column gap="sm">
      <Row nowrap>
        <BandSwatch index={index} />
        <Column gap="xs" grow>
          <Text testID="pull-to" variant="heading">
            {index ? 'Then to' : 'Pull to'} {writeDraw(endMl, syringe)}
          </Text>
          <Text variant="caption" tone="muted">
            {factLine(
              peptide?.name ?? `Draw ${index + 1}`,
              writeGivenDose(dose),
              writeDerived(volumeMl, 'mL'),
            )}
          </Text>
        </Column>
      </Row>
      <DrawWarnings warnings={pull.warnings} onFix={onFix} />
      <NearestMarks plan={pull} />
      <BlendDelivery plan={pull} />
    </Column>
  );
}

export function CombinedResult({ answer, sources, onFix }) {
  const { syringe, chooseSyringe } = useSyringe();
  const { combined } = answer;
  useAnswerEcho(answer, syringe);
  return (
    <ResultFrame title="In all">
      {combined ? (
        <DrawFigures volumeMl={combined.totalMl} syringe={syringe} />
      ) : (
        <Waiting answer={answer} />
      )}
      <SyringeDrawing syringe={syringe} levelsMl={combined?.levelsMl ?? []} />
      {combined ? (
        <>
          <DrawWarnings warnings={combined.warnings} />
          {combined.pulls.map((pull, index) => (
            <Pull
              key={index}
              pull={pull}
              index={index}
              peptide={sources[index].peptide}
              onFix={(fix) => onFix(index, fix)}
            />
          ))}
          <ExactSyringe syringe={combined.exactOn} onSyringe={chooseSyringe} />
          <IuNote
            units={combined.pulls.flatMap(({ dose, mix }) => [dose.unit, mix.unit])}
            syringe={syringe}
          />
        </>
      ) : null}
      <Notice
        tone="accent"
        text="The app cannot tell whether these may be mixed in one syringe. Ask a pharmacist."
      />
    </ResultFrame>
  );
}
