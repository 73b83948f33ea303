import { copyTasks, pasteTasks } from '@/core/edits/fragmentEdits';
import { formatClipboardText } from '@/core/formats/export/delimitedText';
import { runJob } from '@/core/job';
import { normalizeNewlines } from '@/core/text';
import { createSelection } from '@/core/view/selection';
import type { TaskFragment } from '@/types/edit.types';

import { duplicateAnnotation } from './annotationActions';
import type { Command, CommandEnvironment } from './command.types';
import { findSelectedAnnotation, hasSelectedTasks, hasSelection } from './selectors';

/**
 * The system clipboard holds only text. The lossless payload stays here for the lifetime of the
 * process, so that it can be pasted into another project, and applies while the text is unchanged.
 */
let lastCopy: { readonly text: string; readonly fragment: TaskFragment } | null = null;

function pasteFragment(environment: CommandEnvironment, fragment: TaskFragment): void {
  const { taskIds, services, actions, applyEdit, revealTasks } = environment;
  const { createId } = services;
  const result = applyEdit((project) => pasteTasks(project, { fragment, taskIds, createId }));
  if (!result.ok) return;
  const rootIds = result.createdTaskIds.filter(
    (_id, index) => fragment.tasks[index].parentId === null,
  );
  revealTasks(rootIds);
  actions.updateViewState(createSelection(rootIds));
}

async function copySelection(environment: CommandEnvironment): Promise<void> {
  const { state, taskIds, services, overlay, t } = environment;
  const text = runJob(formatClipboardText(state.project, taskIds));
  try {
    await services.clipboard.writeText(text);
  } catch {
    overlay.showToast({ message: t('importing.clipboardErrors.denied') });
    return;
  }
  const fragment = copyTasks(state.project, taskIds);
  lastCopy = { text: normalizeNewlines(text), fragment };
  overlay.showToast({ message: t('editor.clipboard.copied', { count: fragment.tasks.length }) });
}

async function pasteClipboard(environment: CommandEnvironment): Promise<void> {
  const text = await environment.readClipboard();
  if (text === null) return;
  // A clipboard that is synchronized with a desktop may convert line endings.
  if (lastCopy?.text === normalizeNewlines(text)) pasteFragment(environment, lastCopy.fragment);
  else await environment.importSource({ kind: 'clipboard', text });
}

function duplicateSelection(environment: CommandEnvironment): void {
  const { state, taskIds } = environment;
  const annotation = findSelectedAnnotation(state);
  if (annotation) duplicateAnnotation(environment, annotation);
  else pasteFragment(environment, copyTasks(state.project, taskIds));
}

export const CLIPBOARD_COMMANDS = {
  copy: {
    icon: 'content-copy',
    getLabel: (t) => t('editor.commands.copy'),
    shortcut: { key: 'c', shiftKey: false },
    isEnabled: hasSelectedTasks,
    execute: copySelection,
  },
  paste: {
    icon: 'content-paste',
    getLabel: (t) => t('editor.commands.paste'),
    shortcut: { key: 'v', shiftKey: false },
    execute: pasteClipboard,
  },
  duplicate: {
    icon: 'library-add',
    getLabel: (t) => t('common.duplicate'),
    shortcut: { key: 'd', shiftKey: false },
    isEnabled: hasSelection,
    execute: duplicateSelection,
  },
} satisfies Record<string, Command>;
