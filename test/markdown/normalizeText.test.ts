import { normalizeText } from '@/services/markdown/normalizeText';

test('splits a long run of combining marks, which would take quadratic time to order', () => {
  const text = normalizeText(`x${'\u0301\u0323'.repeat(2000)}`);

  expect(text.split('\u034f').every((part) => part.length <= 31)).toBe(true);
});

test('composes the combining marks throughout a long text', () => {
  expect(normalizeText('E\u0323\u0302'.repeat(2000))).toBe('ệ'.repeat(2000));
});
