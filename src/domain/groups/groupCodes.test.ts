import fc from 'fast-check';

import { formatInvitation, parseGroupCode } from './groupCodes';

test.each(['K7MQ2X', 'k7mq2x', ' k7m q2x\n', 'K7M-Q2X', 'K7M–Q2X', 'sheaf://join/k7mq2x'])(
  'parses %j',
  (input) => {
    expect(parseGroupCode(input)).toBe('K7MQ2X');
  },
);

test.each(['', 'K7MQ2', 'K7MQ2XY', 'K0MQ2X', 'KOMQ2X', 'K1MQ2X', 'KIMQ2X'])('rejects %j', (input) => {
  expect(parseGroupCode(input)).toBeNull();
});

test('parses a pasted invitation', () => {
  expect(parseGroupCode(formatInvitation('Tuesday group', 'K7MQ2X'))).toBe('K7MQ2X');
});

test('returns null or a canonical code for arbitrary input', () => {
  const input = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z0-9 -]{5,9}$/));
  fc.assert(fc.property(input, (text) => /^[A-HJ-NP-Z2-9]{6}$/.test(parseGroupCode(text) ?? 'AAAAAA')));
});

test.each(['sheaf://join/', 'K7-', ' '])('rejects %j repeated 100,000 times', (fragment) => {
  expect(parseGroupCode(fragment.repeat(100_000))).toBeNull();
});
