import type { Command, CommandEnvironment } from './command.types';
import { hasTasks } from './selectors';

function openImportExport(
  { navigation, canvas }: CommandEnvironment,
  params: { tab: 'import' | 'export'; shouldPrint?: boolean },
): void {
  navigation.navigate('ImportExport', { ...params, visibleRange: canvas.getVisibleRange() });
}

export const PROJECT_COMMANDS = {
  undo: {
    icon: 'undo',
    getLabel: (t) => t('common.undo'),
    shortcut: { key: 'z', shiftKey: false },
    isEnabled: (state) => state.canUndo,
    execute: ({ actions }) => actions.undo(),
  },
  redo: {
    icon: 'redo',
    getLabel: (t) => t('editor.commands.redo'),
    shortcut: { key: 'z', shiftKey: true },
    isEnabled: (state) => state.canRedo,
    execute: ({ actions }) => actions.redo(),
  },
  openOverview: {
    icon: 'insights',
    getLabel: (t) => t('overview.title'),
    execute: ({ navigation }) => navigation.navigate('Overview'),
  },
  openProjectSettings: {
    icon: 'tune',
    getLabel: (t) => t('editor.commands.projectSettings'),
    execute: ({ navigation }) => navigation.navigate('ProjectSettings'),
  },
  openResources: {
    icon: 'people',
    getLabel: (t) => t('common.tabs.resources'),
    execute: ({ navigation }) => navigation.navigate('ProjectResources'),
  },
  import: {
    icon: 'file-download',
    getLabel: (t) => t('common.import'),
    execute: (environment) => openImportExport(environment, { tab: 'import' }),
  },
  export: {
    icon: 'ios-share',
    getLabel: (t) => t('common.export'),
    shortcut: { key: 'e', shiftKey: false },
    isEnabled: hasTasks,
    execute: (environment) => openImportExport(environment, { tab: 'export' }),
  },
  print: {
    icon: 'print',
    getLabel: (t) => t('common.print'),
    shortcut: { key: 'p', shiftKey: false },
    isEnabled: hasTasks,
    execute: (environment) => openImportExport(environment, { tab: 'export', shouldPrint: true }),
  },
} satisfies Record<string, Command>;
