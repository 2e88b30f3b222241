import { findQueryMatches } from './findQueryMatches';
import { parseBibleQuery } from './parseBibleQuery';

test.each([
  ['love', 'Love the beloved, for love’s sake', ['Love', 'love']],
  ['lov*', 'He loveth the beloved', ['loveth']],
  ['"fear not"', 'Not in fear: Fear not, Abram', ['Fear not']],
  ['"holy gho*"', 'the Holy Ghost is holy', ['Holy Ghost']],
  ['caesar', 'unto Cæsar', ['Cæsar']],
  ['beersheba', 'from Dan to Beer-sheba', ['Beer-sheba']],
  ["lord's", 'the LORD’s day, O Lord', ['LORD’s']],
  ['hell', 'he’ll come', []],
  ['* " -', 'any text', []],
])('%s in "%s" marks %j', (query, text, expectedMatches) => {
  const spans = findQueryMatches({ text, version: 'KJV' }, parseBibleQuery(query));
  expect(spans.map((span) => text.slice(span.startIndex, span.endIndex))).toEqual(expectedMatches);
});
