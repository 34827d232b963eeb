import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { OpenRow } from '@/components/ui/OpenRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SecondFrame } from '@/components/ui/SecondFrame';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { periodOf, rangeById, RANGES, WEEK } from '@/src/lib/insights/period';
import { dayOf } from '@/src/lib/time/days';
import { HalfLifeCard } from './components/HalfLifeCard';
import { StatisticsCard } from './components/StatisticsCard';
import { SymptomsCard } from './components/SymptomsCard';
import { TrendCards, WeightCard } from './components/TrendCards';

export function InsightsScreen({ navigation, route }) {
  const state = useData();
  const today = dayOf(useNow());
  const [chosenId, setChosenId] = useState(null);
  const range = rangeById(chosenId ?? route.params?.rangeId);
  const period = useMemo(() => periodOf(state, range, today), [state, range, today]);
  const { weightUnit } = state.settings;
  const checkIn = { title: 'Check in', onPress: () => navigation.navigate('CheckIn') };

  if (!state.doseLogs.size && !state.wellnessEntries.size) {
    return (
      <Screen title="Insights">
        <EmptyState
          icon="stats-chart"
          title="Nothing to chart yet"
          text="Log a dose or check in, and your trends will show here."
          action={checkIn}
        />
      </Screen>
    );
  }

  return (
    <Screen title="Insights" action={<Button icon="add" {...checkIn} />}>
      <Chips fill label="Range" options={RANGES} value={range.value} onChange={setChosenId} />
      <StatisticsCard
        title={range === WEEK ? 'Weekly summary' : 'Statistics'}
        period={period}
        weightUnit={weightUnit}
      />
      <WeightCard period={period} weightUnit={weightUnit} />
      <SecondFrame>
        <SymptomsCard period={period} />
        <TrendCards period={period} />
        <HalfLifeCard state={state} period={period} />
        {range === WEEK ? null : (
          <StatisticsCard
            title="Weekly summary"
            period={periodOf(state, WEEK, today)}
            weightUnit={weightUnit}
          />
        )}
        <RowGroup>
          <OpenRow
            icon="list-outline"
            title="All check-ins"
            onPress={() => navigation.navigate('CheckIns')}
          />
          <OpenRow
            icon="print-outline"
            title="Summary for a clinician"
            onPress={() => navigation.navigate('Summary')}
          />
        </RowGroup>
      </SecondFrame>
    </Screen>
  );
}
