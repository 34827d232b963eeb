import { useState } from 'react';
import { Button } from './Button';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A "more" button that lists `actions` of {title, icon, onPress, tone?}; falsy ones are left out. */
export function MenuButton({ title, label = `More for ${title}`, actions, kind, round }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        icon="ellipsis-horizontal"
        label={label}
        round={round}
        kind={kind}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Column gap="xs">
            {actions.filter(Boolean).map(({ onPress, ...action }) => (
              <ListRow
                key={action.title}
                {...action}
                onPress={() => {
                  setOpen(false);
                  onPress();
                }}
              />
            ))}
          </Column>
        </Sheet>
      ) : null}
    </>
  );
}
