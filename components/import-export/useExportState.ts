import { useState } from 'react';

import { isImageReadable, layOutImage } from '@/core/export/imageLayout';
import { layOutPdf, MAX_PAGE_COUNT } from '@/core/export/pdfLayout';
import type { Job } from '@/core/job';
import { useJobResult } from '@/hooks/useJobResult';
import type { ExportFormat, ExportLayout, ExportSource, PageSetup } from '@/types/export.types';
import type { VisibleRange } from '@/types/view.types';

import { isChartFormat } from './exportFormats';
import { useExportSource } from './useExportSource';

export interface ExportState {
  readonly format: ExportFormat;
  readonly range: 'wholeChart' | 'visibleRange';
  readonly pageSetup: PageSetup;
  readonly source: ExportSource;
  /** Null for a task list format, without rows, and until the first layout is ready. */
  readonly layout: ExportLayout | null;
  readonly isLayoutPending: boolean;
  readonly problem: 'noRows' | 'tooManyPages' | 'imageUnreadable' | null;
  readonly setFormat: (format: ExportFormat) => void;
  readonly setRange: (range: ExportState['range']) => void;
  readonly setPageSetup: (pageSetup: PageSetup) => void;
}

const DEFAULT_PAGE_SETUP: PageSetup = { paperSize: 'a4', orientation: 'landscape', scaling: 'fit' };

function* layOutChart(
  source: ExportSource,
  format: ExportFormat,
  pageSetup: PageSetup,
): Job<ExportLayout | null> {
  if (!isChartFormat(format) || source.scene.rows.items.length === 0) return null;
  return yield* format === 'pdf' ? layOutPdf(source, pageSetup) : layOutImage(source);
}

function findProblem(source: ExportSource, layout: ExportLayout | null): ExportState['problem'] {
  if (source.scene.rows.items.length === 0) return 'noRows';
  if (layout === null) return null;
  if (layout.pageSetup) return layout.pages.length > MAX_PAGE_COUNT ? 'tooManyPages' : null;
  return isImageReadable(layout.pageSize) ? null : 'imageUnreadable';
}

/** Holds the export options, and lays out the chart for them in the background. */
export function useExportState(visibleRange: VisibleRange | null): ExportState {
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [range, setRange] = useState<ExportState['range']>('wholeChart');
  const [pageSetup, setPageSetup] = useState(DEFAULT_PAGE_SETUP);
  const source = useExportSource(range === 'visibleRange' ? visibleRange : null);
  // React Compiler keeps the identity of this callback until one of its three inputs changes.
  const { value: layout, isPending } = useJobResult(() => layOutChart(source, format, pageSetup));
  return {
    format,
    range,
    pageSetup,
    source,
    layout,
    isLayoutPending: isPending,
    problem: findProblem(source, layout),
    setFormat,
    setRange,
    setPageSetup,
  };
}
