import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/useNow';
import { dayOf } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';
import { QuickCheck } from './components/QuickCheck';
import { Shortcuts } from './components/Shortcuts';
import { StockNotices } from './components/StockNotices';

export function TodayScreen() {
  const now = useNow();
  return (
    <Screen title="Today" overline={writeDayAs(dayOf(now), 'EEEE d MMMM')}>
      <StockNotices />
      <Shortcuts />
      <QuickCheck />
    </Screen>
  );
}
