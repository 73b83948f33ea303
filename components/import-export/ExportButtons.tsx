import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormActions } from '@/components/layout/FormActions';

import { getSubmitLabel, isChartFormat } from './exportFormats';
import type { ExportActions } from './useExportActions';
import type { ExportState } from './useExportState';

interface ExportButtonsProps {
  readonly state: ExportState;
  readonly actions: ExportActions;
}

export function ExportButtons({
  state: { format, problem },
  actions,
}: ExportButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isChartUnavailable = problem === 'noRows' || problem === 'tooManyPages';
  return (
    <FormActions
      cancelLabel={t('common.print')}
      cancelIcon="print"
      isCancelDisabled={isChartUnavailable}
      onCancel={actions.printChart}
      submitLabel={getSubmitLabel(format, t)}
      submitIcon={format === 'clipboard' ? 'content-copy' : 'ios-share'}
      isSubmitDisabled={isChartFormat(format) && isChartUnavailable}
      onSubmit={() => actions.exportProject(format)}
    />
  );
}
