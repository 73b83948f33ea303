import type { TemplateId } from '@/types/project.types';

/**
 * Each `key` and `role` names a text under `templates` in the locale files. `after` lists the keys
 * of the predecessors, and 0 `days` makes a milestone.
 */
export const TEMPLATE_DEFINITIONS = {
  renovation: [
    {
      key: 'planning',
      tasks: [
        { key: 'measure', days: 2, role: 'designer', after: [] },
        { key: 'drawLayout', days: 4, role: 'designer', after: ['measure'] },
        { key: 'planApproved', days: 0, role: null, after: ['drawLayout'] },
        { key: 'orderMaterials', days: 3, role: 'designer', after: ['planApproved'] },
      ],
    },
    {
      key: 'buildingWork',
      tasks: [
        { key: 'demolition', days: 3, role: 'builder', after: ['planApproved'] },
        { key: 'plumbing', days: 4, role: 'plumber', after: ['demolition'] },
        { key: 'wiring', days: 3, role: 'electrician', after: ['demolition'] },
        { key: 'plastering', days: 3, role: 'builder', after: ['plumbing', 'wiring'] },
      ],
    },
    {
      key: 'finishing',
      tasks: [
        { key: 'painting', days: 3, role: 'builder', after: ['plastering'] },
        { key: 'flooring', days: 3, role: 'builder', after: ['painting', 'orderMaterials'] },
        { key: 'lighting', days: 1, role: 'electrician', after: ['painting'] },
        { key: 'moveIn', days: 0, role: null, after: ['flooring', 'lighting'] },
      ],
    },
  ],
  launch: [
    {
      key: 'planning',
      tasks: [
        { key: 'research', days: 5, role: 'productManager', after: [] },
        { key: 'requirements', days: 3, role: 'productManager', after: ['research'] },
        { key: 'planApproved', days: 0, role: null, after: ['requirements'] },
      ],
    },
    {
      key: 'development',
      tasks: [
        { key: 'designProduct', days: 5, role: 'designer', after: ['planApproved'] },
        { key: 'buildProduct', days: 12, role: 'engineer', after: ['designProduct'] },
        { key: 'customerTest', days: 4, role: 'productManager', after: ['buildProduct'] },
        { key: 'fixIssues', days: 3, role: 'engineer', after: ['customerTest'] },
      ],
    },
    {
      key: 'marketing',
      tasks: [
        { key: 'pricing', days: 3, role: 'productManager', after: ['designProduct'] },
        { key: 'website', days: 7, role: 'designer', after: ['pricing'] },
        { key: 'campaign', days: 6, role: 'marketer', after: ['website'] },
        { key: 'launchDay', days: 0, role: null, after: ['fixIssues', 'campaign'] },
      ],
    },
  ],
  event: [
    {
      key: 'planning',
      tasks: [
        { key: 'budget', days: 2, role: 'organizer', after: [] },
        { key: 'findVenue', days: 5, role: 'organizer', after: ['budget'] },
        { key: 'venueBooked', days: 0, role: null, after: ['findVenue'] },
      ],
    },
    {
      key: 'preparation',
      tasks: [
        { key: 'program', days: 6, role: 'organizer', after: ['venueBooked'] },
        { key: 'invitations', days: 3, role: 'marketer', after: ['venueBooked'] },
        { key: 'replies', days: 10, role: 'marketer', after: ['invitations'] },
        { key: 'catering', days: 3, role: 'organizer', after: ['replies'] },
        { key: 'equipment', days: 3, role: 'technician', after: ['program'] },
      ],
    },
    {
      key: 'onSite',
      tasks: [
        { key: 'setUp', days: 1, role: 'technician', after: ['catering', 'equipment'] },
        { key: 'eventDay', days: 1, role: 'organizer', after: ['setUp'] },
        { key: 'clearUp', days: 1, role: 'technician', after: ['eventDay'] },
      ],
    },
  ],
} as const;

export type TemplateGroup = (typeof TEMPLATE_DEFINITIONS)[TemplateId][number];
export type TemplateTask = TemplateGroup['tasks'][number];

export type TemplateTextKey =
  | `tasks.${TemplateGroup['key'] | TemplateTask['key']}`
  | `roles.${NonNullable<TemplateTask['role']>}`;
