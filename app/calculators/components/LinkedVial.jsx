import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { withoutVial } from '@/src/lib/calculators/forms/from-vial';
import { asVialOption } from '@/src/lib/calculators/saved-vials';

const GONE = 'This vial is now empty or removed.';

/** The saved vial that a calculator's figures belong to, or the one that has since gone. */
export function LinkedVial({ saved, form, blankForm, replace }) {
  const styles = useStyles();
  if (!saved && !form.goneVial) return null;
  const { label, detail } = saved ? asVialOption(saved) : { label: form.goneVial, detail: GONE };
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
