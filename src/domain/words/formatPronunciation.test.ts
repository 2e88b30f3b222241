import { formatPronunciation } from './formatPronunciation';

it.each([
  ["ag-ah'-pay", 'ag-AH-pay'],
  ["ray-sheeth'", 'ray-SHEETH'],
  ['ho', 'ho'],
])('writes %s as %s', (pronunciation, expectedText) => {
  expect(formatPronunciation(pronunciation)).toBe(expectedText);
});
