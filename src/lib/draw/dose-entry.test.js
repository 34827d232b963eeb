import fc from 'fast-check';
import { exact, sum, toExactText } from '../numbers/exact';
import { filledEntry } from '../numbers/read';
import { planCombined } from './combined';
import { readDose, typedFor, unitsQuestion } from './dose-entry';
import { planDraw } from './plan';
import { syringeById, SYRINGES, writeDraw } from './syringes';

const [u100, u40, inMl] = ['u100-1ml', 'u40-1ml', '3ml'].map(syringeById);
const mixAt = (concentration, more) => ({
  unit: 'mg',
  concentration: exact(concentration),
  parts: [],
  ...more,
});
const written = ({ dose }) => dose && `${toExactText(dose.amount)} ${dose.unit}`;

test.each([
  ['25 units', mixAt(10, { statedUnit: 'mg' }), u100, '2.5 mg'],
  ['5 units', mixAt(10, { statedUnit: 'mg' }), u100, '0.5 mg'],
  ['5 units', mixAt(10), u100, '500 mcg'],
  ['10 units', mixAt(10), u40, '2.5 mg'],
  ['0,25 ml', mixAt(10), inMl, '2.5 mg'],
  ['25 u', mixAt(500, { unit: 'IU' }), u100, '125 IU'],
  ['250', null, u100, '250 mcg'],
])('"%s" is read as an amount, case %#', (text, mix, syringe, dose) => {
  expect(written(readDose({ text, unit: 'mcg', scale: syringe.scale }, { mix, syringe }))).toBe(
    dose,
  );
});

test('10 units of a 70 mg blend in 3 mL are 7/3 mg of the whole, and 10 units again', () => {
  const mix = mixAt('70/3', { parts: [{ amount: '50' }, { amount: '20' }] });
  const { dose } = readDose(typedFor({ text: '10', unit: 'units' }, u100), {
    mix,
    syringe: u100,
    part: 1,
  });
  expect(dose).toMatchObject({ amount: exact('7/3'), unit: 'mg', part: null });
  const again = readDose(filledEntry(toExactText(dose.amount), 'mg'), { mix, syringe: u100 });
  expect(writeDraw(planDraw({ dose: again.dose, mix, syringe: u100 }).volumeMl, u100)).toBe(
    '10 units',
  );
});

test.each([
  [null, u100, 'needs a vial’s concentration'],
  [mixAt(10), inMl, 'has no units'],
])('units that cannot be converted are an error, case %#', (mix, syringe, cause) => {
  const reading = readDose(typedFor({ text: '10', unit: 'units' }, syringe), { mix, syringe });
  expect(reading).toMatchObject({
    status: 'error',
    dose: null,
    message: expect.stringContaining(cause),
  });
});

test.each([
  [u40, ['1 mg', '2.5 mg']],
  [inMl, ['1 mg']],
])(
  'units typed for U-100 give no dose on another scale until answered, case %#',
  (syringe, doses) => {
    const source = { mix: mixAt(5), syringe };
    const reading = readDose(typedFor({ text: '20', unit: 'units' }, u100), source);
    expect(reading.dose).toBeNull();
    expect(reading.offers.map(({ entry }) => written(readDose(entry, source)))).toEqual(doses);
  },
);

test.each([
  ['with a syringe marked in mL', typedFor({ text: '20', unit: 'units' }, inMl)],
  ['in a field that took no units', { text: '20 units', unit: 'mcg' }],
])('units typed %s ask for their scale, and then keep it', (_, entry) => {
  const on = (syringe) => ({ mix: mixAt(5), syringe });
  const { dose, offers } = readDose(entry, on(u40));
  expect(dose).toBeNull();
  expect(offers.map(({ label }) => label)).toEqual(['20 units on a U-40 syringe']);
  expect(written(readDose(offers[0].entry, on(u40)))).toBe('2.5 mg');
  expect(readDose(offers[0].entry, on(u100)).dose).toBeNull();
});

test('whatever syringe follows, typed units give the dose that they first gave, or none', () => {
  for (const typedOn of SYRINGES) {
    const entry = typedFor({ text: '20', unit: 'units' }, typedOn);
    const doseOn = (syringe) => written(readDose(entry, { mix: mixAt(5), syringe }));
    for (const syringe of SYRINGES) {
      expect(doseOn(syringe)).toBe(syringe.scale === typedOn.scale ? doseOn(typedOn) : null);
    }
  }
});

test('IU are questioned as units only where they cannot come off the vial', () => {
  const asked = (mix) => unitsQuestion({ dose: { amount: '25', unit: 'IU' }, mix, syringe: u100 });
  expect(asked(mixAt(10))).toMatchObject({
    title: 'Do you mean 25 units on the syringe?',
    choices: [{ label: '25 units (2.5 mg)' }, { label: '25 IU, not deducted' }],
  });
  expect([mixAt(10, { iuPerMg: exact(3) }), mixAt(10, { unit: 'IU' })].map(asked)).toEqual([
    null,
    null,
  ]);
});

describe('draws in one syringe', () => {
  const deadSpaceMl = exact('0.084');
  const draw = (amount, concentration) => ({
    dose: { amount, unit: 'mcg' },
    mix: mixAt(concentration, { deadSpaceMl }),
  });

  test('500 mcg from each of two vials at 5 mg/mL takes 0.71 mg from each', () => {
    const { pulls } = planCombined([draw(500, 5), draw(500, 5)], u100);
    expect(pulls.map(({ cost }) => toExactText(cost))).toEqual(['0.71', '0.71']);
  });

  test('lose the dead space once, each in proportion to its volume', () => {
    const draws = fc
      .tuple(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 1, max: 20 }))
      .map((figures) => draw(...figures));
    fc.assert(
      fc.property(fc.array(draws, { minLength: 1, maxLength: 4 }), (all) => {
        const { pulls, totalMl } = planCombined(all, u100);
        const lostMl = pulls.map(({ cost, amount, mix }) =>
          cost.sub(amount).div(mix.concentration),
        );
        expect(sum(lostMl)).toEqual(deadSpaceMl);
        expect(lostMl).toEqual(pulls.map(({ volumeMl }) => deadSpaceMl.mul(volumeMl).div(totalMl)));
      }),
    );
  });
});
