import { dayIn, possibleOrders, readClock, splitDate } from './moments';
import { siteNamed } from './site-names';

test.each([
  ['2026-10-05', ''],
  ['2026/10/5', ''],
  ['20261005', ''],
  ['5 Oct 2026', ''],
  ['05-OCT-26', ''],
  ['Oct 5, 2026', ''],
  ['Monday, October 5th, 2026 at 7:45 PM', '7:45 pm'],
  ['5 October 2026, 19:45', '19:45'],
  ['2026-10-05T19:45:10.5+02:00', '19:45:10.5+02:00'],
])('%s is 5 October', (cell, clock) => {
  const date = splitDate(cell);
  expect([dayIn(date), date.clock]).toEqual(['2026-10-05', clock]);
});

test.each(['5 Oct', '46300', 'week 3', '2.5', ''])('%j is no date', (cell) => {
  expect(splitDate(cell)).toBeNull();
});

test.each([
  [['03/04/2026', '28/04/2026'], 'Date', ['dayFirst']],
  [['03/04/2026', '4/28/2026'], 'Date', ['monthFirst']],
  [['03/04/2026', '10.04.2026'], 'Date', ['dayFirst', 'monthFirst']],
  [['03/04/2026', '28/04/2026', '04/29/2026'], 'Date', ['dayFirst', 'monthFirst']],
  [['03/04/2026', '04/31/2026'], 'Date', ['dayFirst', 'monthFirst']],
  [['03/04/2026'], 'Date (mm/dd/yyyy)', ['monthFirst']],
  [['04/04/2026'], 'Date', ['dayFirst']],
  [['26-10-05', '26-10-12'], 'Date', ['dayFirst', 'yearFirst']],
])('%j under %s may be %j', (cells, heading, expected) => {
  expect(possibleOrders(cells.map(splitDate), heading).orders.map(({ value }) => value)).toEqual(
    expected,
  );
});

test.each([
  ['7:45 pm', { time: '19:45', seconds: 0, offset: null }],
  ['12:05:30 AM', { time: '00:05', seconds: 30, offset: null }],
  ['07:30:00.123456', { time: '07:30', seconds: 0, offset: null }],
  ['08:06:00Z', { time: '08:06', seconds: 0, offset: 0 }],
  ['08:06 -0330', { time: '08:06', seconds: 0, offset: -210 }],
  ['8-9', null],
  ['08:00-09:00', null],
  ['morning', null],
])('the time %s', (cell, expected) => {
  expect(readClock(cell)).toEqual(expected);
});

test.each([
  ['Stomach - Upper Left', 'abd-L-upper'],
  ['back of the right arm', 'arm-R'],
  ['L love handle', 'flank-L'],
  ['glute-R', 'glute-R'],
  ['Left abdomen', null],
  ['thigh', null],
  ['left lower arm', null],
  ['left and right thigh', null],
])('the site %s is %s', (text, id) => {
  expect(siteNamed(text)).toBe(id);
});
