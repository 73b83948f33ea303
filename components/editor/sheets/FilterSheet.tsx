import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormActions } from '@/components/layout/FormActions';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/overlay/Sheet';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EMPTY_FILTER } from '@/core/outline/filter';
import { findMatchingIndices } from '@/core/view/viewChanges';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useToday } from '@/hooks/useToday';
import { SORT_KEYS, type SortKey, type TaskFilter } from '@/types/view.types';

import { FilterFields } from './FilterFields';

interface FilterSheetProps {
  readonly onApply: (filter: TaskFilter, sortKey: SortKey) => void;
}

function useMatchingIndices(filter: TaskFilter): readonly number[] {
  const { schedule } = useOpenProject();
  const today = useToday();
  return findMatchingIndices(schedule, filter, today);
}

/** Edits a draft of the filter and the sort, and counts its matches before they are applied. */
export function FilterSheet({ onApply }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { viewState } = useOpenProject();
  const closeSheet = useCloseSheet();
  const [filter, setFilter] = useState(viewState.filter);
  const [sortKey, setSortKey] = useState(viewState.sortKey);
  const matchCount = useMatchingIndices(useDeferredValue(filter)).length;

  function resetDraft(): void {
    setFilter(EMPTY_FILTER);
    setSortKey('outline');
  }

  function applyDraft(): void {
    closeSheet();
    onApply(filter, sortKey);
  }

  return (
    <Sheet
      title={t('editor.commands.filter')}
      footer={
        <FormActions
          cancelLabel={t('common.reset')}
          submitLabel={t('editor.filter.apply', { count: matchCount })}
          onCancel={resetDraft}
          onSubmit={applyDraft}
        />
      }
    >
      <FilterFields
        filter={filter}
        onChange={(patch) => setFilter((current) => ({ ...current, ...patch }))}
      />
      <Section label={t('editor.sort.label')}>
        <ChipGroup label={t('editor.sort.label')}>
          {SORT_KEYS.map((key) => (
            <Chip
              key={key}
              role="radio"
              label={key === 'outline' ? t('editor.sort.outline') : t(`fields.names.${key}`)}
              isSelected={key === sortKey}
              onPress={() => setSortKey(key)}
            />
          ))}
        </ChipGroup>
      </Section>
    </Sheet>
  );
}
