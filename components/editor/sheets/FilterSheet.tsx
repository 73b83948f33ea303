import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computeFilterPatch, findMatchingIndices } from '@/components/editor/viewChanges';
import { FormActions } from '@/components/layout/FormActions';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/overlay/Sheet';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EMPTY_FILTER } from '@/core/outline/filter';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useToday } from '@/hooks/useToday';
import { SORT_KEYS } from '@/types/view.types';

import { FilterFields } from './FilterFields';

/** Edits a draft of the filter and the sort, and counts its matches before they are applied. */
export function FilterSheet(): ReactNode {
  const { t } = useTranslation();
  const state = useOpenProject();
  const { updateViewState } = useProjectActions();
  const today = useToday();
  const closeSheet = useCloseSheet();
  const [filter, setFilter] = useState(state.viewState.filter);
  const [sortKey, setSortKey] = useState(state.viewState.sortKey);
  const deferredFilter = useDeferredValue(filter);
  const matchCount = findMatchingIndices(state.schedule, deferredFilter, today).length;

  function resetDraft(): void {
    setFilter(EMPTY_FILTER);
    setSortKey('outline');
  }

  function applyDraft(): void {
    closeSheet();
    updateViewState({ ...computeFilterPatch(state, filter, today), sortKey });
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
