import { fromHtmlInputValue, toHtmlInputValue } from './htmlInputValues';

it.each([
  ['varchar', ['red'], 'red'],
  ['varchar', '', null],
  ['number', '1.234', '1,234'],
  ['range', '3', 3],
  ['bool', false, false],
  ['set', 'hot', ['hot']],
])(
  'converts the %s input %j to the draft %j on a German phone',
  (type, value, expected) => {
    expect(fromHtmlInputValue(type, value, ',')).toEqual(expected);
  },
);

it('gives input HTML an amount in major units', () => {
  expect(toHtmlInputValue('currency', '4,50')).toBe(4.5);
});

it('keeps the instant of a datetime that passes through input HTML', () => {
  const cell = '2027-06-10T17:30:00Z';

  expect(
    fromHtmlInputValue('datetime', toHtmlInputValue('datetime', cell), '.'),
  ).toBe(cell);
});
