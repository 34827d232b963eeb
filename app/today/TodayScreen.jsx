import { Screen } from '@/components/ui/Screen';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { currentStreak } from '@/src/lib/progress/streaks';
import { dayOf } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';
import { DueList } from './components/DueList';
import { Menu, Streak } from './components/HeaderActions';
import { QuickCheck } from './components/QuickCheck';
import { Shortcuts } from './components/Shortcuts';
import { StockNotices } from './components/StockNotices';

export function TodayScreen() {
  const now = useNow();
  const state = useData();
  return (
    <Screen
      title="Today"
      overline={writeDayAs(dayOf(now), 'EEEE d MMMM')}
      action={
        <>
          {state.reminders.size ? <Streak days={currentStreak(state)} /> : null}
          <Menu />
        </>
      }
    >
      <StockNotices />
      <DueList state={state} now={now} />
      <Shortcuts />
      <QuickCheck day={dayOf(now)} />
    </Screen>
  );
}
