import fc from 'fast-check';
import { exact } from './exact';
import { FIELDS } from './fields';
import { entryOf, readNumber, withUnit } from './read';

const read = (text, field = FIELDS.dose) => readNumber({ text }, field);

describe('a number', () => {
  test.each([
    ['2.5', '2.5'],
    ['2,5', '2.5'],
    [' 2.5 ', '2.5'],
    ['２．５', '2.5'],
    ['٢٫٥', '2.5'],
    ['.5', '0.5'],
    [',5', '0.5'],
    ['0,5', '0.5'],
    ['5.', '5'],
    ['0,125', '0.125'],
    ['0.125', '0.125'],
    ['3.125', '3.125'],
    ['0.250', '0.25'],
    ['1,000.5', '1000.5'],
    ['1.000,5', '1000.5'],
    ['10 000', '10000'],
    ['10\u202F000', '10000'],
    ['1,000,000', '1000000'],
    ['1234,500', '1234.5'],
    ['10000000', '10000000'],
  ])('typed as "%s" is %s', (text, value) => {
    expect(read(text)).toEqual({ status: 'ok', value: exact(value), unit: 'mcg' });
  });

  test.each([
    ['2,500', '2500', '2.5'],
    ['1,000', '1000', '1'],
    ['5.000', '5000', '5'],
    ['1.250', '1250', '1.25'],
    ['1,125', '1125', '1.125'],
    ['5,000 IU', '5000', '5'],
  ])('typed as "%s" could be %s or %s, and each choice settles it', (text, ...choices) => {
    const message = `Do you mean ${choices[0]} or ${choices[1]}?`;
    expect(read(text)).toMatchObject({ status: 'ambiguous', value: null, choices, message });
    choices.forEach((choice) => expect(read(choice).value).toEqual(exact(choice)));
  });

  test.each([
    ['250 mcg', 'dose', '250', 'mcg'],
    ['0.25MG', 'dose', '0.25', 'mg'],
    ['250µg', 'vialAmount', '250', 'mcg'],
    ['250 ug', 'dose', '250', 'mcg'],
    ['2 IU', 'dose', '2', 'IU'],
    ['2ml', 'diluent', '2', 'mL'],
    ['2.5 mg/mL', 'concentration', '2.5', 'mg/mL'],
    ['5 mg per ml', 'concentration', '5', 'mg/mL'],
  ])('typed as "%s" sets the unit', (text, name, value, unit) => {
    const field = FIELDS[name];
    const reading = readNumber({ text, unit: field.units.at(-1) }, field);
    expect(reading).toEqual({ status: 'ok', value: exact(value), unit });
  });
});

describe('bad input names its cause', () => {
  test.each([
    ['', 'is needed'],
    ['0', 'more than 0'],
    ['-1', 'negative'],
    ['abc', 'must be a number'],
    ['.', 'must be a number'],
    ['1/2', 'not a fraction'],
    ['1e3', 'exponent'],
    ['1.2.3', 'out of place'],
    ['2 5', 'out of place'],
    ['10²', 'not a unit'],
    ['10000001', 'over 10,000,000'],
    ['1'.repeat(31), 'over 30 characters'],
    ['10 units', '“units” is a volume on a syringe. Dose must be in mcg, mg or IU.'],
  ])('"%s": %s', (text, cause) => {
    expect(read(text)).toMatchObject({ value: null, message: expect.stringContaining(cause) });
  });

  test('an amount typed as diluent', () => {
    expect(read('2 mg', FIELDS.diluent).message).toBe(
      '“mg” is an amount of peptide. Diluent must be in mL.',
    );
  });

  test('each field sets its own range', () => {
    expect(read('0', FIELDS.deadSpace).status).toBe('ok');
    expect(read('0', FIELDS.amountLeft).status).toBe('ok');
    expect(read('0', FIELDS.diluent).status).toBe('error');
    expect(read('2', FIELDS.deadSpace).message).toBe('Dead space must be from 0 to 1 mL.');
    expect(read('1.5', FIELDS.vialCount).message).toContain('whole number');
  });
});

describe('a switch of unit', () => {
  const switched = (text) => readNumber(withUnit({ text }, 'mg', FIELDS.dose), FIELDS.dose);

  test.each(['2,5', '2,5 mcg', '2.5IU'])('keeps the digits of "%s"', (text) => {
    expect(switched(text)).toEqual({ status: 'ok', value: exact('2.5'), unit: 'mg' });
  });

  test.each(['1/2', '1e3', '2·5', '1½', '-1', '10 units', '2,500 mcg'])(
    'never makes a number of "%s"',
    (text) => {
      expect(switched(text)).toMatchObject({ status: read(text).status, value: null });
    },
  );
});

describe('for any input', () => {
  const numberLike = fc.string({ unit: fc.constantFrom(..."00112359.,' -/emgLIUµ\n２") });

  test('the reader never throws, and gives a value or a reason', () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), numberLike);
    fc.assert(
      fc.property(texts, fc.constantFrom(...Object.values(FIELDS)), (text, field) => {
        const { status, value, message } = read(text, field);
        expect(status === 'ok' ? value.gte(0) : value === null && message.length > 0).toBe(true);
      }),
      { numRuns: 5000 },
    );
  });

  test('what the app puts in a field reads back exactly', () => {
    const digits = fc.integer({ min: 1, max: 10_000_000 });
    fc.assert(
      fc.property(digits, fc.nat(9), (whole, places) => {
        const value = exact(whole).div(10 ** places);
        const reading = readNumber(entryOf(value, 'mg'), FIELDS.dose);
        expect(reading).toEqual({ status: 'ok', value, unit: 'mg' });
      }),
      { numRuns: 2000 },
    );
  });

  test('a value that no text can hold stays exact until its text or unit is changed', () => {
    const entry = entryOf('7/3', 'mg');
    expect(entry.text).toBe('2.333');
    expect(readNumber(entry, FIELDS.dose).value).toEqual(exact('7/3'));
    const switched = withUnit(entry, 'mcg', FIELDS.dose);
    expect(readNumber(switched, FIELDS.dose).value).toEqual(exact('2.333'));
  });
});

describe('a strength as it is printed', () => {
  test.each([
    ['10 mg/mL', '10', 'mg', '1'],
    ['2.5 mg/0.5 mL', '2.5', 'mg', '0.5'],
    ['2,5MG / 0,5ML', '2.5', 'mg', '0.5'],
    ['250 µg per .5 cc', '250', 'mcg', '0.5'],
    ['10000 IU/10 mL', '10000', 'IU', '10'],
  ])('"%s" is %s %s per %s mL', (text, amount, unit, perMl) => {
    expect(read(text, FIELDS.strength)).toEqual({
      status: 'ok',
      value: exact(amount),
      unit,
      perMl: exact(perMl),
    });
    expect(read(text, FIELDS.concentration)).toEqual({
      status: 'ok',
      value: exact(amount).div(perMl),
      unit: `${unit}/mL`,
    });
  });

  test.each([
    '5 mg/0 mL',
    '5 mg/1,000 mL',
    '5 mg/1.2.3 mL',
    '5 mg/. mL',
    '100 units/mL',
    '5 mg/2 kg',
    '5 mg/0.5',
  ])('"%s" is an error', (text) => {
    expect(
      [FIELDS.strength, FIELDS.concentration].map((field) => read(text, field).status),
    ).toEqual(['error', 'error']);
  });

  test('keeps its volume through a question and a change of unit', () => {
    const { choices } = read('2,500 mcg/0.5 mL', FIELDS.concentration);
    expect(choices.map((text) => read(text, FIELDS.concentration).value)).toEqual([
      exact(5000),
      exact(5),
    ]);
    const switched = withUnit({ text: '2.5 mcg/0.5 mL' }, 'mg/mL', FIELDS.concentration);
    expect(readNumber(switched, FIELDS.concentration)).toMatchObject({
      value: exact(5),
      unit: 'mg/mL',
    });
  });

  test('is no amount of powder', () => {
    expect(read('2.5 mg/0.5 mL', FIELDS.vialAmount).message).toContain('is a concentration');
  });
});

test('a length of time takes weeks', () => {
  const length = { label: 'Length', units: ['weeks', 'days'] };
  expect(['4 wks', '10d', '3'].map((text) => read(text, length).unit)).toEqual([
    'weeks',
    'days',
    'weeks',
  ]);
});
