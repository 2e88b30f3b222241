import { findKeyWord } from './findKeyWord';

it.each([
  ['he gave', 'gave'],
  ['of the kingdom', 'kingdom'],
  ['went out', 'went'],
  ['good things', 'good'],
  ['a man', 'man'],
  ['of Beer-sheba', 'Beer-sheba'],
  ['unto thee', null],
])('finds in "%s" the word %s', (phrase, expectedWord) => {
  expect(findKeyWord(phrase)).toBe(expectedWord);
});
