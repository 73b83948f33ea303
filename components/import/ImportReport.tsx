import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import { useFormatter } from '@/hooks/useFormatter';
import type { PendingImport } from '@/types/import.types';

import { listEncodingOptions } from './encodingOptions';
import { ImportChoicesSection } from './ImportChoicesSection';
import { ImportCounts } from './ImportCounts';
import { ImportedTaskRow } from './ImportedTaskRow';
import { describeSkippedRow, describeWarning } from './importMessages';
import { ImportQuestion } from './ImportQuestion';
import { PagedSection } from './PagedSection';
import { useChangeImportChoices } from './useChangeImportChoices';
import { useDateOrderOptions } from './useDateOrderOptions';

/** Shows the open question about the source if there is one, and otherwise the result. */
export function ImportReport({
  pendingImport,
}: {
  readonly pendingImport: PendingImport;
}): ReactNode {
  const { source, choices, taskImport } = pendingImport;
  const { t } = useTranslation();
  const formatter = useFormatter(taskImport?.project.dateFormat);
  const changeChoices = useChangeImportChoices();
  const dateOrderOptions = useDateOrderOptions(taskImport?.dateOrder ?? null);

  if (taskImport === null) {
    const invalidEncodings = ['utf-8', choices.encoding];
    const encodingOptions = listEncodingOptions(source, t);
    return (
      <ImportQuestion
        question={choices.encoding ? t('importing.wrongEncoding') : t('importing.notUtf8')}
        options={encodingOptions.filter((option) => !invalidEncodings.includes(option.value))}
        onSelect={(encoding) => changeChoices({ encoding })}
      />
    );
  }
  if (taskImport.dateOrder?.isAmbiguous) {
    return (
      <ImportQuestion
        question={t('importing.ambiguousDates')}
        options={dateOrderOptions}
        onSelect={(dateOrder) => changeChoices({ dateOrder })}
      />
    );
  }

  const { project, firstTaskIndex, taskCount, skippedRows, warnings } = taskImport;
  const schedule = computeSchedule(project);
  return (
    <>
      <ImportCounts taskImport={taskImport} />
      <PagedSection
        label={t('importing.skippedRows')}
        rowCount={skippedRows.length}
        renderRow={(index) => (
          <ListRow
            icon="error-outline"
            iconTone="error"
            {...describeSkippedRow(skippedRows[index], t)}
          />
        )}
      />
      <ImportChoicesSection request={pendingImport} taskImport={taskImport} />
      <PagedSection
        label={t('importing.adjustments')}
        rowCount={warnings.length}
        renderRow={(index) => (
          <ListRow
            icon="info-outline"
            iconTone="warning"
            {...describeWarning(warnings[index], t, formatter)}
          />
        )}
      />
      <PagedSection
        label={t('importing.tasks')}
        rowCount={taskCount}
        renderRow={(index) => (
          <ImportedTaskRow
            scheduledTask={getScheduledTask(schedule, firstTaskIndex + index)}
            formatter={formatter}
          />
        )}
      />
    </>
  );
}
