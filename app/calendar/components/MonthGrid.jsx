import { View } from 'react-native';
import { STATUSES } from '@/components/reminders/statuses';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { weekdayOptions } from '@/src/lib/schedule/patterns';
import { dayOfMonth } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';

const Dot = ({ status }) => (
  <Icon name={STATUSES[status].icon} tone={STATUSES[status].fill} size={12} />
);

export function MonthGrid({ weeks, selected, today, onSelect }) {
  const styles = useStyles();
  // Cells and dots are keyed by place, so that turning a month updates them and mounts few.
  const dayCell = ({ day, statuses }, column) => (
    <Tappable
      key={column}
      testID={`day-${day}`}
      aria-label={[writeDayAs(day, 'd MMMM'), ...statuses.map((s) => STATUSES[s].text)].join(', ')}
      aria-pressed={day === selected}
      style={[styles.cell, day === selected && styles.selected]}
      onPress={() => onSelect(day)}
    >
      <Text variant={day === today ? 'strong' : 'body'} tone={day === today ? 'accent' : 'ink'}>
        {dayOfMonth(day)}
      </Text>
      <View style={styles.dots}>
        {statuses.map((status, place) => (
          <Dot key={place} status={status} />
        ))}
      </View>
    </Tappable>
  );
  return (
    <View>
      <View style={styles.week}>
        {weekdayOptions().map(({ label }) => (
          <Text key={label} variant="caption" tone="muted" centred style={styles.cell}>
            {label}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((cell, column) =>
            cell ? dayCell(cell, column) : <View key={column} style={styles.cell} />,
          )}
        </View>
      ))}
      <Row style={styles.legend}>
        {Object.entries(STATUSES).map(([status, { text }]) => (
          <Row key={status} nowrap style={styles.key}>
            <Dot status={status} />
            <Text variant="caption" tone="muted">
              {text}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  week: { flexDirection: 'row', marginBottom: space.xs },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', borderRadius: radius.sm },
  selected: { backgroundColor: palette.accentWash },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', minHeight: 14 },
  legend: { justifyContent: 'center', paddingTop: space.sm },
  key: { gap: 2 },
}));
