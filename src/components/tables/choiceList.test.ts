import { formatChoiceList, parseChoiceList } from './choiceList';

it.each([
  ['open\n\n closed \n', ['open', 'closed']],
  ['open, closed', ['open', 'closed']],
  ['0,2 l\n0,5 l', ['0,2 l', '0,5 l']],
])('parses %j', (text, expected) => {
  expect(parseChoiceList(text)).toEqual(expected);
});

it('keeps the comma of a single saved value', () => {
  expect(parseChoiceList(formatChoiceList(['0,2 l']))).toEqual(['0,2 l']);
});
