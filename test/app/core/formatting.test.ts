import { createI18n } from '../../../src/localization/createI18n';
import { createDateFormatters } from '../../../src/utils/dateFormatters';
import { formatFileSize } from '../../../src/utils/formatFileSize';

// These timestamps have no offset, so they are local times in any time zone.
const { t } = createI18n();
const formatters = createDateFormatters(t, 'en', new Date('2027-01-13T12:00:00'));

test.each([
  ['formatAge', '2027-01-13T12:05:00', 'now'],
  ['formatAge', '2027-01-13T11:59:01', 'now'],
  ['formatAge', '2027-01-13T11:00:01', '59m'],
  ['formatAge', '2027-01-13T10:00:00', '2h'],
  ['formatAge', '2027-01-07T12:00:00', '6d'],
  ['formatAge', '2027-01-06T12:00:00', '6 Jan'],
  ['formatAge', '2026-12-20T12:00:00', '20 Dec 2026'],
  ['formatDayAndTime', '2027-01-15T23:59:59.999', 'Fri 15 Jan, 23:59'],
  ['formatDayAndTime', '2028-01-15T09:05:00', 'Sat 15 Jan 2028, 09:05'],
  ['formatExactTime', '2027-01-15T23:58:02', 'Fri 15 Jan, 23:58:02'],
  ['formatRelativeTime', '2027-01-15T23:59:00', 'in 2 days'],
  ['formatRelativeTime', '2027-01-16T11:59:00', 'in 2 days'],
  ['formatRelativeTime', '2027-01-16T12:00:00', 'in 3 days'],
  ['formatRelativeTime', '2027-01-15T11:59:00', 'in 47 hours'],
  ['formatRelativeTime', '2027-01-13T13:40:00', 'in 100 minutes'],
  ['formatRelativeTime', '2027-01-13T12:00:30', 'in 30 seconds'],
  ['formatRelativeTime', '2027-01-13T09:00:00', '3 hours ago'],
] as const)('%s shows %s as "%s"', (formatterName, timestamp, expected) => {
  expect(formatters[formatterName](timestamp)).toBe(expected);
});

test.each([
  ['2027-01-13T19:00:00', 'Wed 13 Jan, 17:00–19:00'],
  ['2027-01-14T01:00:00', 'Wed 13 Jan, 17:00 – Thu 14 Jan, 01:00'],
])('a range that ends at %s is "%s"', (end, expected) => {
  expect(formatters.formatTimeRange('2027-01-13T17:00:00', end)).toBe(expected);
});

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [421_888, '412 KB'],
  [1_048_575, '1 MB'],
  [1_258_291, '1.2 MB'],
  [52_428_800, '50 MB'],
])('a size of %d bytes is "%s"', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes, t)).toBe(expected);
});
