import type { CommandId } from '@/components/editor/commands/registry';
import type { WindowClass } from '@/hooks/useWindowClass';

/** From this window width, every toolbar command has a button of its own. */
const FULL_TOOLBAR_MIN_WIDTH = 1080;

const IDLE_COMMAND_IDS: readonly CommandId[] = ['addMilestone', 'addCallout', 'paste', 'select'];
const ARRANGE_COMMAND_IDS: readonly CommandId[] = [
  'shiftEarlier',
  'shiftLater',
  'outdent',
  'indent',
  'link',
];
const SELECTION_COMMAND_IDS: readonly CommandId[] = [...ARRANGE_COMMAND_IDS, 'style'];
const MEDIUM_COMMAND_IDS: readonly CommandId[] = [
  'addMilestone',
  'addCallout',
  ...SELECTION_COMMAND_IDS,
];
const FULL_COMMAND_IDS: readonly CommandId[] = [
  'addMilestone',
  'addCallout',
  ...ARRANGE_COMMAND_IDS,
  'unlink',
  'style',
  'copy',
  'paste',
  'duplicate',
  'delete',
  'print',
];

interface ToolbarConditions extends WindowClass {
  readonly windowWidth: number;
  readonly isSelectingTasks: boolean;
}

interface ToolbarLayout {
  readonly hasAddButton: boolean;
  readonly commandIds: readonly CommandId[];
  readonly hasMoreButton: boolean;
}

/** The toolbar of a phone follows the selection. That of a tablet is constant. */
export function getToolbarLayout(conditions: ToolbarConditions): ToolbarLayout {
  const { isWide, isShort, windowWidth, isSelectingTasks } = conditions;
  if (isWide && !isShort) {
    const commandIds =
      windowWidth >= FULL_TOOLBAR_MIN_WIDTH ? FULL_COMMAND_IDS : MEDIUM_COMMAND_IDS;
    return { hasAddButton: true, commandIds, hasMoreButton: true };
  }
  return isSelectingTasks
    ? { hasAddButton: false, commandIds: SELECTION_COMMAND_IDS, hasMoreButton: true }
    : { hasAddButton: true, commandIds: IDLE_COMMAND_IDS, hasMoreButton: false };
}
