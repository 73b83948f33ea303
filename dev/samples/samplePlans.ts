import { BAR_PALETTE } from '@/core/defaults';
import { buildAnnotation, type ProjectSpec, type TaskSpec } from '@/test/support/projectBuilders';

/** A duration of 0 makes a milestone. `predecessors` are task names. */
type SampleTask = [
  name: string,
  durationDays: number,
  percentDone: number,
  person: string | null,
  ...predecessors: string[],
];

export interface SamplePlan {
  /** The plan starts this many working days from today. */
  readonly startOffsetDays: number;
  readonly minutesSinceEdit: number;
  readonly spec: ProjectSpec;
}

function createSpec(title: string, tasksByGroup: Record<string, SampleTask[]>): ProjectSpec {
  const tasks = Object.entries(tasksByGroup).map(([groupName, children], groupIndex): TaskSpec => {
    const color = BAR_PALETTE[groupIndex];
    return {
      id: groupName,
      color,
      children: children.map(([id, durationDays, percentDone, person]) => {
        return { id, durationDays, percentDone, color, people: person ? [person] : [] };
      }),
    };
  });
  const links = Object.values(tasksByGroup)
    .flat()
    .flatMap(([name, , , , ...predecessors]) =>
      predecessors.map((predecessor) => [predecessor, name] as const),
    );
  return { id: `sample-${title.toLowerCase().replaceAll(' ', '-')}`, title, tasks, links };
}

const KITCHEN = createSpec('New kitchen', {
  Design: [
    ['Measure up', 2, 100, 'Designer'],
    ['Draw layout', 5, 100, 'Designer', 'Measure up'],
    ['Order tiles', 3, 40, 'Designer', 'Measure up'],
    ['Plan approved', 0, 100, null, 'Draw layout'],
  ],
  'Strip-out': [
    ['Remove units', 3, 60, 'Builder', 'Plan approved'],
    ['Plumbing', 4, 0, 'Plumber', 'Remove units'],
    ['Wiring', 2, 0, 'Electrician', 'Remove units'],
  ],
  'Fit-out': [
    ['Plaster walls', 3, 0, 'Builder', 'Plumbing', 'Wiring'],
    ['Fit cabinets', 4, 0, 'Builder', 'Plaster walls'],
    ['Tiling', 3, 0, 'Builder', 'Fit cabinets'],
    ['Handover', 0, 0, null, 'Tiling'],
  ],
});

const KITCHEN_CALLOUT = buildAnnotation({
  taskId: 'Fit cabinets',
  text: 'Cabinets arrive the day before',
  x: 2,
  y: -2.6,
  width: 124,
  height: 48,
  shadow: true,
});

const WEBSITE = createSpec('Website launch', {
  Discovery: [
    ['Customer interviews', 5, 100, 'Maya'],
    ['Site map', 3, 100, 'Maya', 'Customer interviews'],
  ],
  Content: [
    ['Page designs', 7, 100, 'Jonas', 'Site map'],
    ['Write copy', 12, 80, 'Maya', 'Site map'],
    ['Photo shoot', 2, 100, 'Jonas', 'Page designs'],
  ],
  Build: [
    ['Page templates', 8, 40, 'Priya', 'Page designs'],
    ['Checkout', 6, 0, 'Priya', 'Page templates'],
    ['Load content', 3, 0, 'Maya', 'Write copy', 'Page templates'],
  ],
  Release: [
    ['Accessibility review', 3, 0, 'Jonas', 'Checkout', 'Load content'],
    ['Go live', 0, 0, null, 'Accessibility review'],
  ],
});

const SUMMIT = createSpec('Customer summit', {
  Venue: [
    ['Agree budget', 3, 100, 'Elena'],
    ['Visit venues', 8, 10, 'Elena', 'Agree budget'],
    ['Contract signed', 0, 0, null, 'Visit venues'],
  ],
  Programme: [
    ['Invite speakers', 15, 0, 'Tom', 'Contract signed'],
    ['Publish agenda', 4, 0, 'Tom', 'Invite speakers'],
  ],
  Guests: [
    ['Ticket sales', 25, 0, 'Sofia', 'Publish agenda'],
    ['Order catering', 4, 0, 'Elena', 'Ticket sales'],
    ['Summit', 2, 0, 'Elena', 'Order catering'],
  ],
});

const OFFICE_MOVE = createSpec('Office move', {
  Prepare: [
    ['Sign lease', 4, 100, 'Noor'],
    ['Floor plan', 6, 100, 'Noor', 'Sign lease'],
  ],
  Equip: [
    ['Network cabling', 8, 100, 'Ken', 'Floor plan'],
    ['Furniture delivery', 12, 100, 'Noor', 'Floor plan'],
  ],
  Move: [
    ['Pack', 3, 100, 'Ken', 'Network cabling', 'Furniture delivery'],
    ['Moving days', 2, 100, 'Ken', 'Pack'],
    ['Office opens', 0, 100, null, 'Moving days'],
  ],
});

export const SAMPLE_PLANS: readonly SamplePlan[] = [
  {
    startOffsetDays: -8,
    minutesSinceEdit: 2,
    spec: { ...KITCHEN, annotations: [KITCHEN_CALLOUT] },
  },
  { startOffsetDays: -18, minutesSinceEdit: 24 * 60, spec: WEBSITE },
  { startOffsetDays: -4, minutesSinceEdit: 3 * 24 * 60, spec: SUMMIT },
  { startOffsetDays: -45, minutesSinceEdit: 24 * 24 * 60, spec: OFFICE_MOVE },
];
