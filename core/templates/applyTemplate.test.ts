import { computeSchedule } from '@/core/schedule/computeSchedule';
import { findProjectViolation } from '@/core/schedule/invariants';
import { computeWorkloads } from '@/core/schedule/workload';
import { getI18n } from '@/locales/i18n';
import {
  buildProject,
  createIdSequence,
  getStart,
  unwrapEdit,
} from '@/test/support/projectBuilders';
import { TEMPLATE_IDS } from '@/types/project.types';

import { applyTemplate } from './applyTemplate';

const { t } = getI18n('en');

describe.each(TEMPLATE_IDS)('the %s template', (templateId) => {
  const project = unwrapEdit(
    applyTemplate(buildProject({ startDate: '2027-06-07' }), {
      templateId,
      getText: (key) => t(`templates.${key}`),
      createId: createIdSequence(),
    }),
  );

  test('is a valid project', () => {
    expect(findProjectViolation(project)).toBeNull();
  });

  test('has 12 to 18 tasks', () => {
    expect(project.tasks.length).toBeGreaterThanOrEqual(12);
    expect(project.tasks.length).toBeLessThanOrEqual(18);
  });

  test('begins on the chosen start', () => {
    expect(getStart(project, 'new-1')).toBe('2027-06-07');
  });

  test('takes its text from the locale', () => {
    expect(project.tasks[0].name).toBe('Planning');
  });

  test('has one color for each of its three groups', () => {
    expect(new Set(project.tasks.map((task) => task.color)).size).toBe(3);
  });

  test('gives every leaf but the first a predecessor', () => {
    const leafIds = project.tasks.filter((task) => task.parentId !== null).map((task) => task.id);

    expect(new Set(project.links.map((link) => link.toTaskId))).toEqual(new Set(leafIds.slice(1)));
  });

  test('overbooks none of its people', () => {
    const workloads = computeWorkloads(computeSchedule(project), 1);

    expect(new Set(workloads.map((workload) => workload.overbookedDayCount))).toEqual(new Set([0]));
  });
});
