import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectRow } from '@/components/ui/SelectRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlay } from '@/hooks/useOverlay';
import type { ImportRequest, TaskImport } from '@/types/import.types';

import { ColumnMappingSheet } from './ColumnMappingSheet';
import { listEncodingOptions } from './encodingOptions';
import { describeIgnoredColumns } from './importMessages';
import { useChangeImportChoices } from './useChangeImportChoices';
import { useDateOrderOptions } from './useDateOrderOptions';

interface ImportChoicesSectionProps {
  readonly request: ImportRequest;
  readonly taskImport: TaskImport;
}

/** The column mapping, the date order and the encoding, where the source has them. */
export function ImportChoicesSection({
  request,
  taskImport,
}: ImportChoicesSectionProps): ReactNode {
  const { columns, dateOrder } = taskImport;
  const { encoding } = request.choices;
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const formatter = useFormatter();
  const changeChoices = useChangeImportChoices();
  const dateOrderOptions = useDateOrderOptions(dateOrder);

  if (columns.length === 0 && encoding === undefined) return null;
  const matchedCount = columns.filter((column) => column.field !== null).length;
  return (
    <Section
      label={t('importing.choices')}
      footnote={describeIgnoredColumns(columns, t, formatter)}
    >
      <RowGroup>
        {columns.length > 0 && (
          <ListRow
            title={t('importing.columns')}
            value={t('importing.matchedColumns', { matchedCount, columnCount: columns.length })}
            onPress={() => showSheet(<ColumnMappingSheet />)}
          />
        )}
        {dateOrder && (
          <SelectRow
            label={t('importing.dates')}
            options={dateOrderOptions}
            value={dateOrder.order}
            onChange={(order) => changeChoices({ dateOrder: order })}
          />
        )}
        {encoding !== undefined && (
          <SelectRow
            label={t('importing.encoding')}
            options={listEncodingOptions(request.source, t)}
            value={encoding}
            onChange={(label) => changeChoices({ encoding: label })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
