import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { setVisibleColumns } from '@/core/edits/projectEdits';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { useWindowClass } from '@/hooks/useWindowClass';
import { TASK_FIELDS, type TaskField } from '@/types/project.types';

/** Each change applies at once, as one undo step. */
export function ColumnsSheet(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const applyEdit = useApplyEdit();
  const closeSheet = useCloseSheet();
  const visibleColumns = useProjectSelector((state) => state.project.visibleColumns);
  const hiddenColumns = TASK_FIELDS.filter((field) => !visibleColumns.includes(field));

  function saveColumns(columns: readonly TaskField[]): void {
    applyEdit((project) => setVisibleColumns(project, { columns }));
  }

  return (
    <Sheet
      title={t('editor.commands.columns')}
      isFullHeight
      footer={<Button label={t('common.done')} isCompact={isShort} onPress={closeSheet} />}
    >
      <Section label={t('editor.columns.shown')} footnote={t('editor.columns.dividerHint')}>
        <RowGroup>
          {visibleColumns.map((field) => (
            <ColumnRow key={field} field={field} columns={visibleColumns} onChange={saveColumns} />
          ))}
        </RowGroup>
      </Section>
      {hiddenColumns.length > 0 && (
        <Section label={t('editor.columns.hidden')}>
          <ChipGroup label={t('editor.columns.hidden')}>
            {hiddenColumns.map((field) => (
              <Chip
                key={field}
                icon="add"
                label={t(`fields.names.${field}`)}
                accessibilityLabel={t('editor.columns.show', { name: t(`fields.names.${field}`) })}
                onPress={() => saveColumns([...visibleColumns, field])}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </Sheet>
  );
}

interface ColumnRowProps {
  readonly field: TaskField;
  readonly columns: readonly TaskField[];
  readonly onChange: (columns: readonly TaskField[]) => void;
}

function ColumnRow({ field, columns, onChange }: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`fields.names.${field}`);
  const index = columns.indexOf(field);
  const otherColumns = columns.filter((column) => column !== field);
  return (
    <ListRow
      title={name}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-upward"
            iconSize={20}
            color="brand"
            label={t('editor.columns.moveUp', { name })}
            isDisabled={index === 0}
            onPress={() => onChange(otherColumns.toSpliced(index - 1, 0, field))}
          />
          <IconButton
            icon="arrow-downward"
            iconSize={20}
            color="brand"
            label={t('editor.columns.moveDown', { name })}
            isDisabled={index === columns.length - 1}
            onPress={() => onChange(otherColumns.toSpliced(index + 1, 0, field))}
          />
          <IconButton
            icon={field === 'name' ? 'lock-outline' : 'close'}
            iconSize={20}
            color="foregroundSubtle"
            label={t('editor.columns.hide', { name })}
            isDisabled={field === 'name'}
            onPress={() => onChange(otherColumns)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginRight: -10 } });
