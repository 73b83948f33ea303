import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_PAGE_COUNT } from '@/core/export/pdfLayout';

import { isChartFormat } from './exportFormats';
import { FormatPicker } from './FormatPicker';
import { PaperRow } from './PaperRow';
import type { ExportState } from './useExportState';

const RANGES = ['wholeChart', 'visibleRange'] as const;

interface ExportOptionsProps {
  readonly state: ExportState;
  readonly hasVisibleRange: boolean;
}

export function ExportOptions({ state, hasVisibleRange }: ExportOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { format, problem } = state;
  return (
    <>
      {problem === 'imageUnreadable' && (
        <Banner
          tone="warning"
          isRounded
          message={t('exporting.imageUnreadable')}
          action={{ label: t('exporting.usePdf'), onPress: () => state.setFormat('pdf') }}
        />
      )}
      {problem === 'tooManyPages' && (
        <Banner
          tone="error"
          isRounded
          message={t('exporting.tooManyPages', { limit: MAX_PAGE_COUNT })}
        />
      )}
      <FormatPicker value={format} onChange={state.setFormat} />
      {isChartFormat(format) && hasVisibleRange && (
        <SegmentedControl
          label={t('exporting.range')}
          options={RANGES.map((range) => ({ value: range, label: t(`exporting.${range}`) }))}
          value={state.range}
          onChange={state.setRange}
        />
      )}
      {format === 'pdf' && <PaperRow value={state.pageSetup} onChange={state.setPageSetup} />}
    </>
  );
}
