import fc from 'fast-check';
import { formatNumberText, parseNumberText, roundToStep } from './numberText';

it.each([
  ['currency', '19.99', '.', 1999],
  ['currency', '4,5', ',', 450],
  ['currency', '4.5', ',', 450],
  ['currency', '-,05', ',', -5],
  ['currency', '٤٫٥', '.', 450],
  ['number', '1,234', ',', 1.234],
  ['number', '0.125', ',', 0.125],
  ['number', '1e-7', '.', 1e-7],
  ['int', ' -12 ', '.', -12],
])(
  'parses the %s %j with the separator %j as %d',
  (type, text, separator, value) => {
    expect(parseNumberText(type, text, separator)).toEqual({ value });
  },
);

it.each([
  ['currency', '1.234', ',', 'hasThousandsSeparator'],
  ['int', '1,000', '.', 'hasThousandsSeparator'],
  ['currency', '1.999', '.', 'tooManyDecimals'],
  ['int', '2.5', '.', 'notInteger'],
  ['number', '12 kg', '.', 'notNumber'],
  ['number', '-', '.', 'notNumber'],
  ['int', '9007199254740993', '.', 'tooManyDigits'],
  ['number', '1e999', '.', 'tooManyDigits'],
])(
  'refuses the %s %j with the separator %j as %s',
  (type, text, separator, problem) => {
    expect(parseNumberText(type, text, separator)).toEqual({ problem });
  },
);

it('parses a formatted amount back to the same minor units', () => {
  const amounts = fc.integer({ min: -(10 ** 15) + 1, max: 10 ** 15 - 1 });

  fc.assert(
    fc.property(amounts, fc.constantFrom('.', ','), (value, separator) => {
      expect(
        parseNumberText(
          'currency',
          formatNumberText('currency', value, separator),
          separator,
        ),
      ).toEqual({ value });
    }),
    { seed: 1 },
  );
});

it.each([
  [0.30000001192, { min: 0, max: 1, step: 0.1 }, 0.3],
  [4.2, { min: 1, max: 9, step: 2 }, 5],
  [10, { min: 0, max: 10, step: 4 }, 8],
])('rounds the slider value %d within %j to %d', (value, range, expected) => {
  expect(roundToStep(value, range)).toBe(expected);
});
