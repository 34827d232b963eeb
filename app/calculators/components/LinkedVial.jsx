import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { withoutVial } from '@/src/lib/calculators/forms/from-vial';

/** The saved vial that a calculator's figures belong to, or their peptide where it has none now. */
export function LinkedVial({ stocked, form, blankForm, replace }) {
  const styles = useStyles();
  if (!stocked && !form.unstocked) return null;
  const { label, detail } = stocked
    ? stocked.option
    : { label: form.unstocked.peptide.name, detail: form.unstocked.note };
  return (
    <ListRow testID="linked-vial" icon="flask" title={label} detail={detail} style={styles.vial}>
      <Button
        icon="close"
        label={`Clear ${label}`}
        kind="quiet"
        onPress={() => replace(withoutVial(blankForm, form))}
      />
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
