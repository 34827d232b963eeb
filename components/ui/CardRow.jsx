import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that stands on the ground by itself, for long lists. */
export function CardRow({ children, ...props }) {
  return (
    <ListRow style={useStyles().row} {...props}>
      {children}
      {props.onPress ? <Icon name="chevron-forward" tone="muted" size={18} /> : null}
    </ListRow>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg - space.xs,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
