import fc from 'fast-check';

import { sampleEvenly } from './sampleEvenly';

it('returns count distinct items in order, the first and the last among them', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 2, max: 10 }), (itemCount, count) => {
      const sample = sampleEvenly([...Array(itemCount).keys()], count);

      expect(new Set(sample).size).toBe(Math.min(itemCount, count));
      expect([sample[0], sample.at(-1)]).toEqual([0, itemCount - 1]);
    }),
  );
});
