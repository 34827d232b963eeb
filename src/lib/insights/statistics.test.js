import fc from 'fast-check';
import { saveCheckIn } from '@/src/store/actions/wellness';
import { openTracker } from '@/test/tracker';
import { addDays, instantOf } from '../time/days';
import { periodOf, rangeById, RANGES } from './period';
import { statisticsOf } from './statistics';

test.each(['UTC', 'Europe/Berlin', 'Pacific/Auckland'])(
  'a week counts whole local days in %s, across a clock change',
  async (zone) => {
    setTimeZone(zone);
    const today = '2027-03-30';
    const tracker = await openTracker({ now: instantOf(today, '23:00') });
    const peptideId = await tracker.peptide();
    const moments = ['23 23:59', '24 00:00', '24 23:59', '27 23:30', '28 00:10', '28 23:50'];
    for (const [day, time] of moments.map((moment) => moment.split(' '))) {
      await tracker.log('1 mg', { peptideId, takenAt: instantOf(`2027-03-${day}`, time) });
    }
    await tracker.run(saveCheckIn, { date: '2027-03-23', weight: '90', mood: 1 });
    await tracker.run(saveCheckIn, { date: '2027-03-24', weight: '80', sleepHours: '0', mood: 2 });
    await tracker.run(saveCheckIn, { date: today, weight: '79.4', sleepHours: '7', mood: 5 });

    const figures = (id, unit) =>
      Object.fromEntries(statisticsOf(periodOf(tracker.state, rangeById(id), today), unit));
    expect(figures('week', 'kg')).toEqual({
      'Doses logged': '5',
      'Days with a dose': '3',
      'Check-ins': '2',
      'Weight change': '−0.6 kg',
      'Average sleep': '3.5 hours',
      'Average mood': '3.5 of 5',
    });
    expect(figures('all', 'lb')).toMatchObject({
      'Days with a dose': '4',
      'Weight change': '−23.37 lb',
    });
  },
);

test('scheduled doses are counted exactly over any range', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(150), fc.constantFrom('pending', 'completed', 'skipped', 'missed'))),
      fc.constantFrom(...RANGES),
      async (history, range) => {
        const today = '2027-01-06';
        const tracker = await openTracker();
        const add = history.map(([ago, status], index) => {
          const date = addDays(today, -ago);
          return {
            id: `reminder-${index}`,
            date,
            time: '08:00',
            dueAt: instantOf(date, '08:00'),
            status,
          };
        });
        await tracker.run(({ reminders, settings }) => ({
          reminders: reminders.change({ add }),
          settings: { ...settings },
        }));

        const settled = history.filter(
          ([ago, status]) => ago < (range.days ?? Infinity) && status !== 'pending',
        );
        const taken = settled.filter(([, status]) => status === 'completed');
        const { state } = await tracker.reopen();
        const figures = Object.fromEntries(statisticsOf(periodOf(state, range, today), 'kg'));
        expect(figures['Scheduled doses taken']).toBe(
          settled.length ? `${taken.length} of ${settled.length}` : undefined,
        );
      },
    ),
  ));
