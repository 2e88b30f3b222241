import { PAGE_HEIGHT, PAGE_PITCH, PAGE_WIDTH } from './pageGeometry';
import {
  extendTrace,
  isDeliberateTrace,
  startTrace,
  type PointerSample,
  type PointerTrace,
} from './pointerTrace';

const SAMPLE: PointerSample = { pointerId: 1, isStylus: false, x: 50, y: 60, pressure: null };
const TRACE: PointerTrace = { pointerId: 1, isStylus: false, pageIndex: 0, points: [[50, 60]] };

test('stores a point relative to the page that it is on', () => {
  expect(startTrace({ ...SAMPLE, y: PAGE_PITCH * 2 + 60.04 }, 3)).toEqual({ ...TRACE, pageIndex: 2 });
});

test.each([
  ['between two pages', { y: PAGE_HEIGHT + 1 }],
  ['below the last page', { y: PAGE_PITCH * 2 }],
  ['beside the page', { x: -1 }],
])('starts no trace %s', (_, position) => {
  expect(startTrace({ ...SAMPLE, ...position }, 2)).toBeNull();
});

test.each([
  [0.734, [50, 60, 0.73]],
  [0, [50, 60]],
  [NaN, [50, 60]],
])('stores the reported pressure %d as %j', (pressure, expectedPoint) => {
  expect(startTrace({ ...SAMPLE, pressure }, 1)?.points).toEqual([expectedPoint]);
});

test('keeps a trace that runs off its page on the edge', () => {
  expect(extendTrace(TRACE, { ...SAMPLE, x: 5000, y: 5000 }).points[1]).toEqual([PAGE_WIDTH, PAGE_HEIGHT]);
});

test('ignores the samples of another pointer', () => {
  expect(extendTrace(TRACE, { ...SAMPLE, pointerId: 2, x: 400 })).toBe(TRACE);
});

test('keeps a short interrupted trace only from a stylus', () => {
  expect([isDeliberateTrace(TRACE), isDeliberateTrace({ ...TRACE, isStylus: true })]).toEqual([false, true]);
});
