import { useTranslation } from 'react-i18next';

import { formatClipboardText, formatCsv } from '@/core/formats/export/delimitedText';
import { formatMspdi } from '@/core/formats/export/mspdi';
import { formatOutlineText } from '@/core/formats/export/outlineText';
import type { Job } from '@/core/job';
import { createExportFileName } from '@/core/storage/exportFileName';
import { useOverlay } from '@/hooks/useOverlay';
import { useRunJob } from '@/hooks/useRunJob';
import { useServices } from '@/hooks/useServices';
import { useShareFile } from '@/hooks/useShareFile';
import { useShareProjectFile } from '@/hooks/useShareProjectFile';
import type { ExportFormat, ExportSource, ImageFormat, PageSetup } from '@/types/export.types';

import { createImageFile, createPdfFile } from './chartFiles';
import { FILE_TYPES } from './exportFormats';
import { useCancelableExport } from './useCancelableExport';

export interface ExportActions {
  readonly exportProject: (format: ExportFormat) => void;
  readonly printChart: () => void;
}

export function useExportActions(source: ExportSource, pageSetup: PageSetup): ExportActions {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { clipboard, exportCache, imageEncoder, printing } = useServices();
  const shareFile = useShareFile();
  const shareProjectFile = useShareProjectFile();
  const runExport = useCancelableExport();
  const runJobWithProgress = useRunJob();
  const { project } = source.scene.schedule;
  const { title } = project;

  function createPdf(): Promise<Uint8Array | null> {
    return runExport((jobOptions) => createPdfFile(printing, source, pageSetup, jobOptions));
  }

  async function sharePdf(): Promise<void> {
    const content = await createPdf();
    if (content !== null) await shareFile({ ...FILE_TYPES.pdf, title, content });
  }

  async function printPdf(): Promise<void> {
    const content = await createPdf();
    if (content === null) return;
    // The print job takes its name from the file.
    const fileName = createExportFileName(title, source.scene.today, FILE_TYPES.pdf.extension);
    await printing.printPdf(exportCache.writeFile(fileName, content), pageSetup.orientation);
  }

  async function shareImage(format: ImageFormat): Promise<void> {
    const content = await runExport((jobOptions) =>
      createImageFile(imageEncoder, source, format, jobOptions),
    );
    if (content !== null) await shareFile({ ...FILE_TYPES[format], title, content });
  }

  async function shareTaskList(format: 'csv' | 'mspdi', job: Job<string>): Promise<void> {
    const content = await runJobWithProgress(job, t('exporting.preparing'));
    if (content !== null) await shareFile({ ...FILE_TYPES[format], title, content });
  }

  async function copyTaskList(): Promise<void> {
    const text = await runJobWithProgress(formatClipboardText(project), t('exporting.preparing'));
    if (text === null) return;
    await clipboard.writeText(text);
    showToast({ message: t('editor.clipboard.copied', { count: project.tasks.length }) });
  }

  function exportProject(format: ExportFormat): Promise<void> {
    switch (format) {
      case 'pdf':
        return sharePdf();
      case 'png':
      case 'jpeg':
      case 'tiff':
        return shareImage(format);
      case 'clipboard':
        return copyTaskList();
      case 'projectFile':
        return shareProjectFile(project.id);
      case 'mspdi':
        return shareTaskList(format, formatMspdi(project));
      case 'csv':
        return shareTaskList(format, formatCsv(project));
      case 'text':
        return shareFile({ ...FILE_TYPES.text, title, content: formatOutlineText(project) });
    }
  }

  return {
    exportProject: (format) => {
      exportProject(format).catch(() => showToast({ message: t('exporting.failed') }));
    },
    printChart: () => {
      printPdf().catch(() => showToast({ message: t('exporting.printFailed') }));
    },
  };
}
