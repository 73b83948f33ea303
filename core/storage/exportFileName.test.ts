import { parseIsoDate } from '@/core/calendar/epochDay';

import { createExportFileName } from './exportFileName';

test.each([
  ['appends the date', 'Office move', 'Office move 2027-03-01.pdf'],
  ['replaces brackets and slashes', 'Plan [v2] / ก่อสร้าง', 'Plan v2 ก่อสร้าง 2027-03-01.pdf'],
  ['replaces markup', '</svg><script>', 'svg script 2027-03-01.pdf'],
  [
    'replaces reserved and control characters',
    'a|b\\c:d*e?f"g\nh\0i',
    'a b c d e f g h i 2027-03-01.pdf',
  ],
  ['keeps a formula as text', '=SUM(A1)', '=SUM(A1) 2027-03-01.pdf'],
  ['drops leading dots', '../../.plan', 'plan 2027-03-01.pdf'],
  ['uses only the date when no safe character remains', '???', '2027-03-01.pdf'],
  ['limits a Thai title to 200 bytes', 'ก'.repeat(120), `${'ก'.repeat(66)} 2027-03-01.pdf`],
  [
    'does not split an emoji at the limit',
    `a${'📐'.repeat(55)}`,
    `a${'📐'.repeat(49)} 2027-03-01.pdf`,
  ],
])('%s', (_description, title, expectedFileName) => {
  expect(createExportFileName(title, parseIsoDate('2027-03-01'), 'pdf')).toBe(expectedFileName);
});
