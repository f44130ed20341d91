import { getFormatters } from '@/i18n/formatters';

const NOW = Date.parse('2027-01-09T00:30');

test.each([
  ['en', '2027-01-09T00:01', 'Today'],
  ['en', '2027-01-08T23:59', 'Yesterday'],
  ['en', '2027-01-03T12:00', 'Sunday'],
  ['en', '2027-01-02T12:00', 'Jan 2'],
  ['en', '2026-12-28T12:00', 'Dec 28, 2026'],
  ['en', '2027-01-11T12:00', 'Jan 11'],
  ['ko', '2027-01-08T23:59', '어제'],
  ['ko', '2027-01-02T12:00', '1월 2일'],
  ['ko', '2026-12-28T12:00', '2026. 12. 28.'],
] as const)('formatDay in %s renders %s as %s', (language, localTime, expectedText) => {
  expect(getFormatters(language).formatDay(Date.parse(localTime), NOW)).toBe(expectedText);
});

test.each([
  ['en', '2027-01-09T00:35', 'just now'],
  ['en', '2027-01-09T00:29', '1 minute ago'],
  ['en', '2027-01-08T22:00', '2 hours ago'],
  ['en', '2027-01-07T22:00', 'Jan 7'],
  ['ko', '2027-01-09T00:25', '5분 전'],
] as const)('formatRelativeTime in %s renders %s as %s', (language, localTime, expectedText) => {
  expect(getFormatters(language).formatRelativeTime(Date.parse(localTime), NOW)).toBe(expectedText);
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [1_250_000, '1.3 MB'],
  [3_000_000_000, '3 GB'],
])('formatBytes renders %d as %s', (sizeBytes, expectedText) => {
  expect(getFormatters('en').formatBytes(sizeBytes)).toBe(expectedText);
});
