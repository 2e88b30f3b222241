import { toBindParams } from './createExpoConnection';

test('prefixes named parameters with a colon', () => {
  expect(toBindParams({ id: 'a', deletedAt: null })).toEqual({ ':id': 'a', ':deletedAt': null });
});

test('passes positional parameters unchanged', () => {
  expect(toBindParams(['a', 1])).toEqual(['a', 1]);
});

test('replaces NUL in text', () => {
  expect(toBindParams({ body: 'before\0after' })).toEqual({ ':body': 'before\uFFFDafter' });
});
