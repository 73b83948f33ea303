import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { overrideColumn } from '@/core/formats/import/table/columnOverrides';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useOverlay } from '@/hooks/useOverlay';
import { usePendingImport } from '@/hooks/usePendingImport';
import { IMPORT_FIELDS, type ImportColumn, type ImportField } from '@/types/import.types';

import { getColumnTitle, getFieldName } from './importMessages';
import { useChangeImportChoices } from './useChangeImportChoices';

export function ColumnMappingSheet(): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const closeSheet = useCloseSheet();
  const pendingImport = usePendingImport();
  const changeChoices = useChangeImportChoices();

  const getFieldLabel = (field: ImportField | null): string =>
    field === null ? t('importing.notImported') : getFieldName(field, t);

  function showFieldOptions(column: ImportColumn): void {
    const overrides = pendingImport?.choices.columnOverrides;
    showSheet(
      <OptionSheet
        title={getColumnTitle(column, t)}
        options={[null, ...IMPORT_FIELDS].map((value) => ({ value, label: getFieldLabel(value) }))}
        selectedValue={column.field}
        onSelect={(field) =>
          changeChoices({ columnOverrides: overrideColumn(overrides, column.index, field) })
        }
      />,
    );
  }

  return (
    <Sheet
      title={t('importing.columns')}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <RowGroup>
        {pendingImport?.taskImport?.columns.map((column) => (
          <ListRow
            key={column.index}
            title={getColumnTitle(column, t)}
            subtitle={column.sampleValue}
            value={getFieldLabel(column.field)}
            onPress={() => showFieldOptions(column)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
