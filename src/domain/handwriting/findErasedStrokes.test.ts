import { buildStroke } from '../../../test/factories/buildStroke';
import { findErasedStrokes } from './findErasedStrokes';

test('erases a stroke that a fast swipe crosses between two samples', () => {
  expect(findErasedStrokes([buildStroke(1)], [200, 0], [200, 400])).toHaveLength(1);
});

test('erases a dot with a tap beside it', () => {
  expect(findErasedStrokes([buildStroke(1, { points: [[50, 50]] })], [60, 55], [60, 55])).toHaveLength(1);
});

test('keeps a diagonal stroke when the eraser is only inside its bounds', () => {
  const diagonal = buildStroke(1, {
    points: [
      [0, 0],
      [400, 400],
    ],
  });
  expect(findErasedStrokes([diagonal], [300, 50], [350, 60])).toEqual([]);
});
