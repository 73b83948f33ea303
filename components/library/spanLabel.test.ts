import { parseIsoDate } from '@/core/calendar/epochDay';
import { LANGUAGE_CODES, type LanguageCode } from '@/types/settings.types';
import { getFormatter } from '@/utils/formatter';

import { formatSpanLabel } from './spanLabel';

const SPAN = { start: parseIsoDate('2027-02-22'), end: parseIsoDate('2027-03-26') };

function formatLabel(language: LanguageCode, today: string, maxLength: number) {
  const formatter = getFormatter(language, 'd MMM yyyy');
  return formatSpanLabel(SPAN, parseIsoDate(today), formatter, (text) => text.length <= maxLength);
}

test('keeps a range that fits', () => {
  expect(formatLabel('ja', '2027-03-01', 20)).toBe('2027年2月22日〜3月26日');
});

test('omits the current year from a range that is too long', () => {
  expect(formatLabel('ja', '2027-03-01', 12)).toBe('2月22日〜3月26日');
});

test('keeps any other year', () => {
  expect(formatLabel('ja', '2028-03-01', 12)).toBe('2027年2月22日〜\n3月26日');
});

test.each(LANGUAGE_CODES)('finds the line break of a range in %s', (language) => {
  expect(formatLabel(language, '2027-03-01', 0).split('\n')).toHaveLength(2);
});
