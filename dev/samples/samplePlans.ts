import { BAR_PALETTE } from '@/core/defaults';
import { buildAnnotation, type ProjectSpec, type TaskSpec } from '@/test/support/projectBuilders';

/** A duration of 0 makes a milestone. `predecessors` are task names. */
type SampleTask = [
  name: string,
  durationDays: number,
  resourceName: string | null,
  ...predecessors: string[],
];

interface SamplePlan {
  /** The plan starts this many weeks before the Monday of the current week. */
  readonly weeksSinceStart: number;
  readonly minutesSinceEdit: number;
  readonly spec: ProjectSpec;
}

function createSpec(title: string, tasksByGroup: Record<string, SampleTask[]>): ProjectSpec {
  const tasks = Object.entries(tasksByGroup).map(([groupName, children], groupIndex): TaskSpec => {
    const color = BAR_PALETTE[groupIndex];
    return {
      id: groupName,
      color,
      children: children.map(([id, durationDays, resourceName]) => {
        return { id, durationDays, color, resourceNames: resourceName ? [resourceName] : [] };
      }),
    };
  });
  const links = Object.values(tasksByGroup)
    .flat()
    .flatMap(([name, , , ...predecessors]) =>
      predecessors.map((predecessor) => [predecessor, name] as const),
    );
  return { id: `sample-${title.toLowerCase().replaceAll(' ', '-')}`, title, tasks, links };
}

const KITCHEN = createSpec('New kitchen', {
  Design: [
    ['Measure up', 2, 'Designer'],
    ['Order tiles', 3, 'Designer', 'Measure up'],
    ['Draw layout', 5, 'Designer', 'Measure up'],
    ['Plan approved', 0, null, 'Draw layout'],
  ],
  'Strip-out': [
    ['Remove units', 3, 'Builder', 'Plan approved'],
    ['Plumbing', 4, 'Plumber', 'Remove units'],
    ['Wiring', 2, 'Electrician', 'Remove units'],
  ],
  'Fit-out': [
    ['Plaster walls', 3, null, 'Plumbing', 'Wiring'],
    ['Fit cabinets', 4, 'Builder', 'Plaster walls'],
    ['Tiling', 3, 'Builder', 'Fit cabinets'],
    ['Handover', 0, null, 'Tiling'],
  ],
});

/** Every other task is on schedule. */
export const LATE_TASK = { name: 'Order tiles', percentDone: 40, color: BAR_PALETTE[3] };

/** Lies in the row of a task without a label, so it covers no text at any zoom. */
const KITCHEN_CALLOUT = buildAnnotation({
  taskId: 'Plaster walls',
  text: 'Book a plasterer',
  x: 9,
  y: 0.1,
  width: 124,
  height: 34,
  shadow: true,
});

const WEBSITE = createSpec('Website launch', {
  Discovery: [
    ['Customer interviews', 5, 'Maya'],
    ['Site map', 3, 'Maya', 'Customer interviews'],
  ],
  Content: [
    ['Page designs', 7, 'Jonas', 'Site map'],
    ['Write copy', 12, 'Maya', 'Site map'],
    ['Photo shoot', 2, 'Jonas', 'Page designs'],
  ],
  Build: [
    ['Page templates', 8, 'Priya', 'Page designs'],
    ['Checkout', 6, 'Priya', 'Page templates'],
    ['Load content', 3, 'Maya', 'Write copy', 'Page templates'],
  ],
  Release: [
    ['Accessibility review', 3, 'Jonas', 'Checkout', 'Load content'],
    ['Go live', 0, null, 'Accessibility review'],
  ],
});

const SUMMIT = createSpec('Customer summit', {
  Venue: [
    ['Agree budget', 3, 'Elena'],
    ['Visit venues', 8, 'Elena', 'Agree budget'],
    ['Contract signed', 0, null, 'Visit venues'],
  ],
  Programme: [
    ['Invite speakers', 15, 'Tom', 'Contract signed'],
    ['Publish agenda', 4, 'Tom', 'Invite speakers'],
  ],
  Guests: [
    ['Ticket sales', 25, 'Sofia', 'Publish agenda'],
    ['Order catering', 4, 'Elena', 'Ticket sales'],
    ['Summit', 2, 'Elena', 'Order catering'],
  ],
});

const OFFICE_MOVE = createSpec('Office move', {
  Prepare: [
    ['Sign lease', 4, 'Noor'],
    ['Floor plan', 6, 'Noor', 'Sign lease'],
  ],
  Equip: [
    ['Network cabling', 8, 'Ken', 'Floor plan'],
    ['Furniture delivery', 12, 'Noor', 'Floor plan'],
  ],
  Move: [
    ['Pack', 3, 'Ken', 'Network cabling', 'Furniture delivery'],
    ['Moving days', 2, 'Ken', 'Pack'],
    ['Office opens', 0, null, 'Moving days'],
  ],
});

export const SAMPLE_PLANS: readonly SamplePlan[] = [
  {
    weeksSinceStart: 1,
    minutesSinceEdit: 2,
    spec: { ...KITCHEN, annotations: [KITCHEN_CALLOUT] },
  },
  { weeksSinceStart: 3, minutesSinceEdit: 24 * 60, spec: WEBSITE },
  { weeksSinceStart: 1, minutesSinceEdit: 3 * 24 * 60, spec: SUMMIT },
  { weeksSinceStart: 7, minutesSinceEdit: 24 * 24 * 60, spec: OFFICE_MOVE },
];
