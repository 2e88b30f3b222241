import fc from 'fast-check';

import { parseWebsterSenses } from './parseWebsterSenses';

it('keeps the definition and the Bible citation, and drops examples and quotations', () => {
  const paragraph = [
    '1. To go before; to precede; as, to prevent the dawn. [Obs.]',
    'We shall not prevent them which are asleep. 1 Thess. iv. 15.',
    'Then had I come, preventing the queen. Prior.',
  ].join('\n');

  expect(parseWebsterSenses('Pre*vent", v. t.', [paragraph], 'verb')).toMatchObject([
    { text: 'To go before; to precede.', refs: [{ book: 52, chapter: 4, verseStart: 15 }], isBiblical: true },
  ]);
});

it('marks a sense of a trade as marginal', () => {
  const senses = parseWebsterSenses(
    'Grace, n.',
    ['1. Favor.', '2. (Law)', 'Defn: A delay of payment.'],
    'noun',
  );

  expect(senses.map((sense) => sense.isMarginal)).toEqual([false, true]);
});

it('returns only whole sentences for any input', () => {
  fc.assert(
    fc.property(
      fc.string(),
      fc.array(
        fc.oneof(
          fc.string(),
          fc.string().map((text) => `1. A ${text}`),
        ),
      ),
      (header, paragraphs) =>
        parseWebsterSenses(header, paragraphs, '').every((sense) => /^[A-Z].*\.$/.test(sense.text)),
    ),
  );
});
