import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { GanttCanvasHandle } from '@/types/canvas.types';
import type { Edit, EditResult } from '@/types/edit.types';
import type { ImportSource } from '@/types/import.types';
import type { RootNavigation } from '@/types/navigation.types';
import type { OpenProjectState, ProjectActions } from '@/types/openProject.types';
import type { OverlayActions } from '@/types/overlay.types';
import type { EpochDay, TaskType } from '@/types/project.types';
import type { Services, ShortcutEvent } from '@/types/services.types';
import type { VisibleRows } from '@/types/view.types';

/** Everything that a command can read or call. `state` is read when the command starts. */
export interface CommandEnvironment {
  readonly state: OpenProjectState;
  /** The selected tasks. */
  readonly taskIds: ReadonlySet<string>;
  readonly today: EpochDay;
  readonly t: TFunction;
  readonly services: Services;
  readonly actions: ProjectActions;
  readonly overlay: OverlayActions;
  readonly navigation: RootNavigation;
  readonly canvas: GanttCanvasHandle;
  /** Reads the current state, so the rows include the changes that the command has made. */
  readonly getVisibleRows: () => VisibleRows;
  readonly applyEdit: (edit: Edit) => EditResult;
  readonly revealTasks: (taskIds: readonly string[]) => void;
  readonly openQuickEntry: (type: TaskType) => void;
  readonly readClipboard: () => Promise<string | null>;
  readonly importSource: (source: ImportSource) => Promise<void>;
}

export interface Command {
  readonly icon: IconName;
  readonly getLabel: (t: TFunction) => string;
  readonly shortcut?: ShortcutEvent;
  /** Defaults to true. Runs on every state change, so it must not scan all tasks or links. */
  readonly isEnabled?: (state: OpenProjectState) => boolean;
  /** Defined only for a toggle. */
  readonly isActive?: (state: OpenProjectState) => boolean;
  /** While the rows are sorted, such a command looks disabled and explains why instead of running. */
  readonly requiresOutlineOrder?: boolean;
  readonly execute: (environment: CommandEnvironment) => unknown;
}
