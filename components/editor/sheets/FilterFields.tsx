import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectRow } from '@/components/ui/SelectRow';
import { SIZES, SPACING } from '@/constants/theme';
import { PRIORITIES } from '@/core/limits';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { TASK_STATUSES, type TaskStatus } from '@/types/schedule.types';
import type { TaskFilter } from '@/types/view.types';

import { DateWindowRow } from './DateWindowRow';

interface FilterFieldsProps {
  readonly filter: TaskFilter;
  readonly onChange: (patch: Partial<TaskFilter>) => void;
}

export function FilterFields({ filter, onChange }: FilterFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { minPriority, maxPriority } = filter;
  return (
    <>
      <SearchField
        label={t('editor.entry.taskName')}
        value={filter.nameQuery}
        onChangeText={(nameQuery) => onChange({ nameQuery })}
      />
      <StatusChips filter={filter} onChange={onChange} />
      <View style={styles.priorityRow}>
        <PriorityBound
          label={t('editor.filter.minPriority')}
          value={minPriority}
          onChange={(value) =>
            onChange({ minPriority: value, maxPriority: Math.max(value, maxPriority) })
          }
        />
        <PriorityBound
          label={t('editor.filter.maxPriority')}
          value={maxPriority}
          onChange={(value) =>
            onChange({ minPriority: Math.min(value, minPriority), maxPriority: value })
          }
        />
      </View>
      <RowGroup>
        <ResourceRow filter={filter} onChange={onChange} />
        <DateWindowRow
          value={filter.dateWindow}
          onChange={(dateWindow) => onChange({ dateWindow })}
        />
      </RowGroup>
    </>
  );
}

function StatusChips({ filter: { statuses }, onChange }: FilterFieldsProps): ReactNode {
  const { t } = useTranslation();

  function toggleStatus(status: TaskStatus): void {
    const otherStatuses = statuses.filter((other) => other !== status);
    onChange({ statuses: statuses.includes(status) ? otherStatuses : [...statuses, status] });
  }

  return (
    <Section label={t('editor.filter.status')}>
      <ChipGroup label={t('editor.filter.status')}>
        {TASK_STATUSES.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={t(`fields.statuses.${status}`)}
            isSelected={statuses.includes(status)}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

interface PriorityBoundProps {
  readonly label: string;
  readonly value: number;
  readonly onChange: (priority: number) => void;
}

function PriorityBound({ label, value, onChange }: PriorityBoundProps): ReactNode {
  const options = PRIORITIES.map((priority) => ({ value: priority, label: String(priority) }));
  return (
    <Section label={label} style={styles.priorityBound}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Section>
  );
}

function ResourceRow({ filter, onChange }: FilterFieldsProps): ReactNode {
  const { t } = useTranslation();
  const resources = useProjectSelector((state) => state.project.resources);
  const options = [
    { value: null, label: t('editor.filter.anyone') },
    ...resources.map(({ id, name, color }) => ({ value: id, label: name, color })),
  ];

  return (
    <SelectRow
      label={t('editor.filter.person')}
      options={options}
      value={filter.resourceId}
      onChange={(resourceId) => onChange({ resourceId })}
    />
  );
}

const styles = StyleSheet.create({
  priorityRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.lg },
  priorityBound: { flexGrow: 1, flexBasis: PRIORITIES.length * SIZES.touchTarget + SPACING.sm },
});
