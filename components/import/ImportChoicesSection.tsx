import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import type { Option } from '@/components/overlay/OptionRow';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ImportRequest } from '@/contexts/PendingImportContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlay } from '@/hooks/useOverlay';
import type { TaskImport } from '@/types/import.types';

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
          <ChoiceRow
            title={t('importing.dates')}
            options={dateOrderOptions}
            selectedValue={dateOrder.order}
            onSelect={(order) => changeChoices({ dateOrder: order })}
          />
        )}
        {encoding !== undefined && (
          <ChoiceRow
            title={t('importing.encoding')}
            options={listEncodingOptions(request.source, t)}
            selectedValue={encoding}
            onSelect={(label) => changeChoices({ encoding: label })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

interface ChoiceRowProps<Value> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
}

function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactNode {
  const { showSheet } = useOverlay();
  const selectedOption = props.options.find((option) => option.value === props.selectedValue);
  return (
    <ListRow
      title={props.title}
      value={selectedOption?.label}
      onPress={() => showSheet(<OptionSheet {...props} />)}
    />
  );
}
