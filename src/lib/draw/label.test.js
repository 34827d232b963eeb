import fc from 'fast-check';
import { exact, toExactText } from '../numbers/exact';
import { strengthOf, writeStrength } from './concentration';
import {
  asLiquid,
  describeLabel,
  labelValues,
  readLabel,
  withStrength,
  withStrengthPer,
} from './label';
import { syringeById } from './syringes';

const liquid = (strength, volume) => ({
  ...labelValues({ form: 'liquid' }),
  ...withStrength({ text: strength, unit: 'mg' }),
  liquid: { text: volume, unit: 'mL' },
});

test.each([
  ['10', '20 mg in the vial', '10 mg/mL', '0.1 mg'],
  ['10 mg/mL', '20 mg in the vial', '10 mg/mL', '0.1 mg'],
  ['2.5 mg/0.5 mL', '10 mg in the vial', '5 mg/mL', '0.05 mg'],
  ['500 mcg/mL', '1,000 mcg in the vial', '500 mcg/mL', '5 mcg'],
  ['1000 IU/mL', '2,000 IU in the vial', '1,000 IU/mL', '10 IU'],
])('2 mL at "%s" is %s, at %s', (text, title, strength, perUnit) => {
  const figures = readLabel(liquid(text, '2'));
  expect(describeLabel(figures, syringeById(null))).toEqual({
    title,
    detail: `1 unit on a U-100 syringe is ${perUnit}`,
  });
  expect(writeStrength(strengthOf(figures))).toBe(strength);
});

test('a pasted strength fills in its volume, which can then be changed', () => {
  const values = liquid('2.5 mg/0.5 mL', '2');
  expect(values.strengthPer.text).toBe('0.5');
  const changed = { ...values, ...withStrengthPer(values, { text: '1', unit: 'mL' }) };
  expect(toExactText(readLabel(changed).concentration)).toBe('2.5');
});

test('a strength typed as a powder’s amount is offered as a liquid', () => {
  expect(asLiquid({ amount: { text: '10 mg', unit: 'mg' } })).toBeNull();
  const changes = asLiquid({ amount: { text: '10 mg/mL', unit: 'mg' } });
  expect(readLabel({ ...labelValues(), ...changes })).toMatchObject({
    form: 'liquid',
    concentration: exact(10),
  });
});

test('a worked-out strength is in mcg/mL, and a label that cannot be read gives none', () => {
  const values = labelValues({ total: '5', diluentMl: '2' });
  expect(writeStrength(strengthOf(readLabel(values)))).toBe('2,500 mcg/mL');
  expect(
    readLabel({ ...values, labelConcentration: { text: '2,500', unit: 'mg/mL' } }).concentration,
  ).toBeNull();
});

test('a topped-up liquid keeps its label’s unit', () => {
  const vial = { unit: 'mg', concentration: '20/3', statedUnit: 'mg', topUps: [{}] };
  expect(writeStrength(strengthOf(vial))).toBe('≈ 6.667 mg/mL');
});

test('any label comes back from its fields exactly', () => {
  const amounts = fc.integer({ min: 1, max: 5000 }).map((tenths) => exact(tenths).div(10));
  const volumes = fc.constantFrom('0.5', '1.3', '3').map(exact);
  const labels = fc
    .tuple(fc.constantFrom('mg', 'mcg', 'IU'), amounts, volumes, volumes)
    .chain(([statedUnit, total, volumeMl, perMl]) => {
      const shared = {
        unit: statedUnit === 'IU' ? 'IU' : 'mg',
        total,
        concentration: total.div(volumeMl),
      };
      return fc.constantFrom(
        { ...shared, form: 'liquid', statedUnit, statedPerMl: perMl, diluentMl: null },
        { ...shared, form: 'powder', statedUnit, diluentMl: perMl },
        { ...shared, form: 'powder', statedUnit: null, diluentMl: volumeMl },
      );
    });
  fc.assert(
    fc.property(labels, (figures) => {
      expect(readLabel(labelValues(figures))).toMatchObject(figures);
    }),
  );
});
