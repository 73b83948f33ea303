import { buildProject } from '@/test/support/projectBuilders';

import {
  addExtraWorkingDate,
  createSettingsForm,
  requiresMoveChoice,
  toggleWeekday,
  upsertHoliday,
} from './projectSettingsForm';

const HOLIDAY = { id: 'spring', startDate: 20, endDate: 24, label: 'Spring break' };

test('turns a weekday on in sorted order', () => {
  expect(toggleWeekday([1, 5], 3)).toEqual([1, 3, 5]);
});

test('turns a weekday off', () => {
  expect(toggleWeekday([1, 5], 1)).toEqual([5]);
});

test('refuses to turn off the last working weekday', () => {
  expect(toggleWeekday([5], 5)).toBeNull();
});

test('inserts a holiday in date order', () => {
  const earlierHoliday = { id: 'winter', startDate: 3, endDate: 3, label: '' };

  expect(upsertHoliday([HOLIDAY], earlierHoliday)).toEqual([earlierHoliday, HOLIDAY]);
});

test('replaces the holiday with the same id', () => {
  expect(upsertHoliday([HOLIDAY], { ...HOLIDAY, label: 'Easter ' })).toEqual([
    { ...HOLIDAY, label: 'Easter' },
  ]);
});

test('lists an extra working date once', () => {
  expect(addExtraWorkingDate([9, 100], 9)).toEqual([9, 100]);
});

test.each([
  { tasks: [{ id: 'A' }], dayCount: 7, expected: true },
  { tasks: [{ id: 'A' }], dayCount: 0, expected: false },
  { tasks: [], dayCount: 7, expected: false },
])(
  'requiresMoveChoice is $expected for $tasks.length tasks and $dayCount days',
  ({ tasks, dayCount, expected }) => {
    const project = buildProject({ tasks });
    const form = { ...createSettingsForm(project), startDate: project.startDate + dayCount };

    expect(requiresMoveChoice(project, form)).toBe(expected);
  },
);
