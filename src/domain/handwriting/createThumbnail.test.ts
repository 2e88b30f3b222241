import { buildStroke } from '../../../test/factories/buildStroke';
import { createThumbnail } from './createThumbnail';

test('starts at the topmost ink and omits what lies below the first lines', () => {
  const strokes = [
    buildStroke(1, { points: [[10, 1200]] }),
    buildStroke(2, {
      color: 'red',
      points: [
        [10, 700],
        [11, 700],
        [90, 720],
      ],
    }),
  ];
  expect(createThumbnail(strokes)).toEqual([{ color: 'red', pathData: 'M10 30 90 50h0.1' }]);
});

test('holds no more for 2,000 strokes than for 300', () => {
  const strokes = Array.from({ length: 2000 }, (_, index) => buildStroke(index));
  expect(createThumbnail(strokes)).toEqual(createThumbnail(strokes.slice(0, 300)));
});
