import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/overlay/ActionSheet';
import type { ImportTarget } from '@/types/import.types';

import { useStartImport } from './useStartImport';

/** The file actions all open the same picker, because the format is read from the content. */
export function useImportSourceActions(targetKind: ImportTarget['kind']): SheetAction[] {
  const { t } = useTranslation();
  const { importFile, importClipboard } = useStartImport(targetKind);
  const sources = [
    { key: 'table', icon: 'table-chart', startImport: importFile },
    { key: 'text', icon: 'notes', startImport: importFile },
    { key: 'project', icon: 'view-timeline', startImport: importFile },
    { key: 'clipboard', icon: 'content-paste', startImport: importClipboard },
  ] as const;
  return sources.map(({ key, icon, startImport }) => ({
    icon,
    label: t(`importing.sources.${key}`),
    description: t(`importing.sourceDescriptions.${key}`),
    onPress: () => void startImport(),
  }));
}
