import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { writeTyped } from '@/src/lib/numbers/write';

const SHOWN_AT_FIRST = 5;
const STEP = 50;

/** The first few of what may be thousands of `items`, with a button for more of them. */
export function ShortList({ name, items, renderItem }) {
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const left = items.length - count;
  return (
    <Column gap="sm">
      {items.slice(0, count).map(renderItem)}
      {left > 0 ? (
        <Button
          kind="quiet"
          title={`Show more ${name} (${writeTyped(left)})`}
          onPress={() => setCount(count + STEP)}
        />
      ) : null}
    </Column>
  );
}
