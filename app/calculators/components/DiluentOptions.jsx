import { IuNote } from '@/components/draw/IuNote';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { describeDiluents } from '@/src/lib/calculators/diluent-advice';
import { useEcho } from '../keyboard-echo';
import { useSyringe } from '../syringe-context';

/** The volumes that the finder came up with. `onTake` is given the one that is tapped. */
export function DiluentOptions({ answer, onTake }) {
  const styles = useStyles();
  const { syringe } = useSyringe();
  const { summary, cautions, options, echo } = describeDiluents(answer, syringe);
  useEcho(echo);
  return (
    <>
      {summary ? <Text tone="muted">{summary}</Text> : null}
      {cautions.map((text) => (
        <Notice key={text} text={text} />
      ))}
      {options.map(({ diluentMl, title, detail }) => (
        <ListRow
          key={title}
          testID="diluent-option"
          title={title}
          detail={detail}
          tone="accent"
          style={styles.option}
          onPress={() => onTake(diluentMl)}
        >
          <Icon name="arrow-forward-circle" tone="accent" size={24} />
        </ListRow>
      ))}
      <IuNote units={answer.doses.map((dose) => dose.unit)} syringe={syringe} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  option: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.accentWash,
  },
}));
