import { ExportOffer } from '@/components/backup/ExportOffer';
import { Screen } from '@/components/ui/Screen';
import { SecondFrame } from '@/components/ui/SecondFrame';
import { useNow } from '@/hooks/useNow';
import { dayOf } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { Menu, Streak } from './components/HeaderActions';
import { QuickCheck } from './components/QuickCheck';
import { Sections } from './components/Sections';

// The parts that follow the saved data do so themselves, so that a Done leaves the frame alone.
export function TodayScreen() {
  const now = useNow();
  const day = dayOf(now);
  return (
    <Screen
      title="Today"
      overline={writeDayAs(day, 'EEEE d MMMM')}
      action={
        <>
          <Streak />
          <Menu />
        </>
      }
    >
      <DoubleTapGuard>
        <Sections now={now} />
      </DoubleTapGuard>
      <SecondFrame>
        <QuickCheck day={day} />
        <ExportOffer />
      </SecondFrame>
    </Screen>
  );
}
