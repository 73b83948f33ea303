import type { CommandId } from '@/components/editor/commands/registry';

const ARRANGE_COMMAND_IDS = ['shiftEarlier', 'shiftLater', 'outdent', 'indent', 'link'] as const;

/** The toolbar of a phone is `idle` or `selection`. That of a tablet is always `full`. */
const COMMAND_IDS = {
  idle: ['addMilestone', 'addCallout', 'paste', 'select'],
  selection: [...ARRANGE_COMMAND_IDS, 'style'],
  full: [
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
  ],
} satisfies Record<string, CommandId[]>;

export type ToolbarKind = keyof typeof COMMAND_IDS;

/** All values are in points and include the margins of a button. */
interface ToolbarWidths {
  readonly available: number;
  readonly labeledAddButton: number;
  readonly iconAddButton: number;
  readonly moreButton: number;
  readonly getCommandWidth: (commandId: CommandId) => number;
}

export interface ToolbarLayout {
  readonly addButton: 'labeled' | 'icon' | 'none';
  readonly commandIds: readonly CommandId[];
  /** The commands that the More sheet must offer instead. */
  readonly overflowCommandIds: readonly CommandId[];
  readonly hasMoreButton: boolean;
}

/**
 * Fits the toolbar without truncating a label: the idle toolbar first drops the label of its add
 * button, and then any toolbar moves its last commands into the More sheet.
 */
export function computeToolbarLayout(kind: ToolbarKind, widths: ToolbarWidths): ToolbarLayout {
  const allIds: readonly CommandId[] = COMMAND_IDS[kind];
  const addButtonWidths = { labeled: widths.labeledAddButton, icon: widths.iconAddButton, none: 0 };

  function createLayout(
    addButton: ToolbarLayout['addButton'],
    commandCount: number,
  ): ToolbarLayout {
    return {
      addButton,
      commandIds: allIds.slice(0, commandCount),
      overflowCommandIds: allIds.slice(commandCount),
      hasMoreButton: kind !== 'idle' || commandCount < allIds.length,
    };
  }

  function isTooWide({ addButton, commandIds, hasMoreButton }: ToolbarLayout): boolean {
    const fixedWidth = addButtonWidths[addButton] + (hasMoreButton ? widths.moreButton : 0);
    return (
      commandIds.reduce((sum, id) => sum + widths.getCommandWidth(id), fixedWidth) >
      widths.available
    );
  }

  let layout = createLayout(kind === 'selection' ? 'none' : 'labeled', allIds.length);
  if (kind === 'idle' && isTooWide(layout)) layout = createLayout('icon', allIds.length);
  while (isTooWide(layout) && layout.commandIds.length > 0) {
    layout = createLayout(layout.addButton, layout.commandIds.length - 1);
  }
  return layout;
}
