import { balanceQuotes } from './balanceQuotes';

it.each([
  ['I am.', 'I am.'],
  ['He said, “I am.”', 'He said, “I am.”'],
  ['“Come to me.', '“Come to me.”'],
  ['Be still.”', '“Be still.”'],
  ['I know,” he says, “and I care.', '“I know,” he says, “and I care.”'],
])('balances %s', (text, expectedText) => {
  expect(balanceQuotes({ text, spans: [] }).text).toBe(expectedText);
});

it('shifts spans past an added opening mark', () => {
  const { text, spans } = balanceQuotes({
    text: 'Be still.”',
    spans: [{ style: 'added', startIndex: 3, endIndex: 8 }],
  });
  expect(spans.map((span) => text.slice(span.startIndex, span.endIndex))).toEqual(['still']);
});
