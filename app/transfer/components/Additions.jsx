import { Fragment, memo } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Summary } from '@/components/ui/Summary';
import { Text } from '@/components/ui/Text';
import {
  checkInLine,
  describeAdditions,
  describePeptides,
  doseLine,
  unreadLines,
  writeAdditions,
} from '@/src/lib/transfer/describe';
import { ShortList } from './ShortList';

const rowOf = (lineOf) =>
  function renderRow(item, index) {
    return <ListRow key={index} {...lineOf(item)} />;
  };

export const Additions = memo(function Additions({ plan, settings }) {
  const { doses, checkIns } = plan.additions;
  const lists = [
    { name: 'doses', items: doses, renderItem: rowOf(doseLine) },
    {
      name: 'days',
      items: checkIns,
      renderItem: rowOf(checkInLine),
    },
  ].filter(({ items }) => items.length);
  return (
    <Card title="What will be added">
      <Summary
        title={writeAdditions(plan.additions) ?? 'Nothing new'}
        text={describePeptides(doses)}
      />
      {describeAdditions(plan, settings).map((sentence) => (
        <Text key={sentence} variant="caption" tone="muted">
          {sentence}
        </Text>
      ))}
      {lists.map((list, index) => (
        <Fragment key={list.name}>
          {index ? <Divider /> : null}
          <ShortList {...list} />
        </Fragment>
      ))}
    </Card>
  );
});

export const UnreadRows = memo(function UnreadRows({ unread }) {
  return unread.length ? (
    <Card title="Not read">
      <ShortList name="rows" items={unreadLines(unread)} renderItem={rowOf((line) => line)} />
    </Card>
  ) : null;
});
