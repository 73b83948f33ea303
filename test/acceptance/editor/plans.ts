import type { ProjectSpec } from '@/test/support/projectBuilders';

/** Three one-day tasks on Monday 1 March 2027, which is today. */
export const FLAT_PLAN: ProjectSpec = { tasks: [{ id: 'A' }, { id: 'B' }, { id: 'C' }] };

export const LINKED_PLAN: ProjectSpec = {
  ...FLAT_PLAN,
  links: [
    ['A', 'B'],
    ['B', 'C'],
  ],
};

export const GROUPED_PLAN: ProjectSpec = {
  ...LINKED_PLAN,
  tasks: [{ id: 'P', children: [{ id: 'A', resourceNames: ['Ana'] }, { id: 'B' }] }, { id: 'C' }],
};
