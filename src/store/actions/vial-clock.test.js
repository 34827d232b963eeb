import fc from 'fast-check';
import { addDays, dayOf, HOUR } from '@/src/lib/time/days';
import { defaultVial } from '@/src/lib/vials/default-vial';
import { agreeing } from '@/test/agreeing';
import { at } from '@/test/scheduled';
import { openTracker } from '@/test/tracker';
import { upkeep } from './upkeep';
import { discardVial, saveOpening } from './vials';

const NOW = '2027-01-10 09:00';
const WITHIN = { useWithinDays: 28 };

async function started(moment, opening, { zone = 'UTC', ...fields } = {}) {
  setTimeZone(zone);
  const tracker = await openTracker({ now: at(moment) });
  const vialId = await tracker.vial('5 mg', { opening, ...fields });
  const vial = () => tracker.state.vials.get(vialId);
  function goTo(next) {
    tracker.clock.now = at(next);
    return tracker.run(upkeep);
  }
  return { tracker, vialId, vial, goTo, dates: () => [vial().reconstitutedAt, vial().expiresAt] };
}

describe.each(['2027-01-11', '2027-02-10', '2060-01-10'])(
  'a vial started with the clock at %s',
  (day) => {
    test('counts its days from the true day, for good', async () => {
      const { tracker, vial, goTo, dates } = await started(`${day} 09:00`, WITHIN);
      await goTo(NOW);
      expect(dates()).toEqual(['2027-01-10', '2027-02-07']);
      await goTo('2027-01-10 22:00');
      expect(defaultVial(tracker.state, vial(), tracker.clock.now).vial).toBe(vial());
      for (let count = 1; count < 40; count++) await goTo(`${addDays('2027-01-10', count)} 09:00`);
      expect(dates()).toEqual(['2027-01-10', '2027-02-07']);
      expect(vial().doubt).toBeNull();
    });

    test('keeps the age that it had by its last dose', async () => {
      const { tracker, vialId, goTo, dates } = await started(`${day} 09:00`, WITHIN);
      await goTo(`${addDays(day, 3)} 09:00`);
      await tracker.log('1 mg', { vialId });
      await goTo(NOW);
      expect(dates()).toEqual(['2027-01-07', '2027-02-04']);
    });

    test('keeps a use-by that was typed as a date', async () => {
      const { goTo, dates } = await started(`${day} 09:00`, { useBy: '2060-03-01' });
      await goTo(NOW);
      expect(dates()).toEqual(['2027-01-10', '2060-03-01']);
    });

    test('keeps a day of mixing that was typed from a true calendar', async () => {
      const opening = { ...WITHIN, reconstitutedAt: '2027-01-08' };
      const { goTo, dates } = await started(`${day} 09:00`, opening);
      await goTo(NOW);
      expect(dates()).toEqual(['2027-01-08', '2027-02-05']);
    });

    test('keeps a day that the user gives meanwhile', async () => {
      const { tracker, vialId, goTo, dates } = await started(`${day} 09:00`, WITHIN);
      await goTo(NOW);
      const opening = { reconstitutedAt: '2027-01-08' };
      await tracker.run(agreeing(saveOpening), { vialId, unit: 'mg', opening });
      await goTo(`${day} 10:00`);
      expect(dates()).toEqual(['2027-01-08', '2027-02-05']);
    });
  },
);

test('a vial that was saved with its day alone moves back too', async () => {
  const { tracker, vial, goTo, dates } = await started('2027-02-10 09:00', WITHIN);
  await tracker.run(({ vials }) => ({ vials: vials.update(vial(), { datedAt: null }) }));
  await goTo(NOW);
  expect(dates()).toEqual(['2027-01-10', '2027-02-07']);
});

test.each([
  ['a flight west', '2027-01-11 00:30', 'Pacific/Auckland', 'Pacific/Honolulu', HOUR],
  ['a small correction', '2027-01-11 00:10', 'UTC', 'UTC', -HOUR / 2],
])('%s into the day before moves no vial', async (_, moment, zone, to, passing) => {
  const { tracker, vial } = await started(moment, WITHIN, { zone });
  const before = vial();
  setTimeZone(to);
  tracker.clock.now += passing;
  await tracker.run(upkeep);
  expect(dayOf(tracker.clock.now)).toBe('2027-01-10');
  expect(vial()).toBe(before);
});

test('a vial discarded under a slow clock gets its dates back', async () => {
  const { tracker, vialId, goTo } = await started(NOW, WITHIN);
  await goTo('2026-01-10 09:00');
  await tracker.run(discardVial, { vialId });
  const later = await tracker.reopen();
  later.clock.now = at(NOW);
  await later.run(upkeep);
  expect(later.state.vials.get(vialId)).toMatchObject({ reconstitutedAt: '2027-01-10' });
});

test('opening under any slow clocks leaves no trace on a vial', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(WITHIN, { useBy: '2027-02-01' }, {}),
      fc.constantFrom(null, '2027-01-20'),
      fc.array(fc.oneof(fc.nat(100), fc.nat(490_000)), { minLength: 1, maxLength: 3 }),
      async (opening, printedExpiry, hoursSlow) => {
        const { tracker, vialId, vial, goTo } = await started('2027-01-08 12:00', opening, {
          printedExpiry,
        });
        await goTo(NOW);
        await tracker.log('1 mg', { vialId });
        const before = vial();
        for (const hours of [...hoursSlow.sort((a, b) => a - b), 0]) {
          tracker.clock.now = at(NOW) - hours * HOUR;
          await tracker.run(upkeep);
          expect((await tracker.store.commit(upkeep)).undo).toBeNull();
        }
        expect(vial()).toEqual(before);
      },
    ),
  ));
