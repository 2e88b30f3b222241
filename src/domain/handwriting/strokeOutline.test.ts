import { createOutlinePath } from './strokeOutline';

function measureThickness(pressure: number): number {
  const pathData = createOutlinePath({
    width: 'bold',
    points: [
      [100, 100, pressure],
      [200, 100, pressure],
      [300, 100, pressure],
    ],
  });
  const ordinates = Array.from(pathData.matchAll(/Q\S+ (\S+)/g), (match) => Number(match[1]));
  return Math.max(...ordinates) - Math.min(...ordinates);
}

test('draws a thicker line under more pressure', () => {
  expect(measureThickness(0.9)).toBeGreaterThan(measureThickness(0.2) * 1.5);
});

test('draws a closed shape for a single point', () => {
  expect(createOutlinePath({ width: 'fine', points: [[10, 10]] })).toMatch(/^M[\d. ]+(Q[\d. ]+){4,}Z$/);
});
