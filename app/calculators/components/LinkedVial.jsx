import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { asVialOption } from '../useSavedVials';

/** The saved vial that a calculator's figures belong to. */
export function LinkedVial({ saved, onClear }) {
  const styles = useStyles();
  if (!saved) return null;
  const { label, detail } = asVialOption(saved);
  return (
    <ListRow testID="linked-vial" icon="flask" title={label} detail={detail} style={styles.vial}>
      <Button icon="close" label={`Clear ${label}`} kind="quiet" onPress={onClear} />
    </ListRow>
  );
}

const useStyles = themedStyles((palette) => ({
  vial: {
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: palette.ground,
  },
}));
