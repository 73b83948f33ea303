import { parseIsoDate } from '@/core/calendar/epochDay';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { buildProject } from '@/test/support/projectBuilders';

import { countTasksDueBefore, summarizeSchedule } from './projectSummary';

const PROJECT = buildProject({
  tasks: [
    {
      id: 'group',
      children: [
        { id: 'a', durationDays: 5 },
        { id: 'b', durationDays: 5, percentDone: 40 },
      ],
    },
    { id: 'done', durationDays: 2, percentDone: 100 },
    { id: 'milestone', start: '2027-03-10', durationDays: 0 },
  ],
});

test.each([
  ['2027-03-05', 0],
  ['2027-03-06', 2],
  ['2027-03-11', 3],
])('on %s counts %i unfinished leaves as overdue', (today, expectedCount) => {
  const summary = summarizeSchedule(computeSchedule(PROJECT));

  expect(countTasksDueBefore(summary, parseIsoDate(today))).toBe(expectedCount);
});
