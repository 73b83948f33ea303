import { parseIsoDate } from '@/core/calendar/epochDay';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { createIdSequence, unwrapEdit } from '@/test/support/projectBuilders';

import { buildNewProject, type NewProjectForm } from './newProjectForm';

const START_DATE = parseIsoDate('2027-03-08');

function submitForm(patch: Partial<NewProjectForm>) {
  return buildNewProject(
    { title: 'Loft', startDate: START_DATE, templateId: null, ...patch },
    { dateFormat: 'yyyy-MM-dd', getText: (key) => key, createId: createIdSequence() },
  );
}

test('trims the title', () => {
  expect(unwrapEdit(submitForm({ title: ' Loft ' })).title).toBe('Loft');
});

test('rejects a blank title', () => {
  expect(submitForm({ title: ' ' })).toEqual({ ok: false, error: 'emptyName' });
});

test('dates a template from the chosen start', () => {
  const project = unwrapEdit(submitForm({ templateId: 'event' }));

  expect(project.tasks).not.toHaveLength(0);
  expect(computeSchedule(project).range.start).toBe(START_DATE);
});

test('rejects a template that would end after the last supported year', () => {
  const result = submitForm({ templateId: 'event', startDate: parseIsoDate('2199-12-30') });

  expect(result).toEqual({ ok: false, error: 'dateLimit' });
});
