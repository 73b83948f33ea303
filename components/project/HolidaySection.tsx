import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { AddButton } from '@/components/ui/AddButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { upsertHoliday } from '@/core/forms/projectSettingsForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlay } from '@/hooks/useOverlay';
import type { Holiday, ProjectSettings } from '@/types/project.types';

import { HolidaySheet } from './HolidaySheet';

interface HolidaySectionProps {
  readonly settings: ProjectSettings;
  readonly onChange: (holidays: readonly Holiday[]) => void;
}

export function HolidaySection({ settings, onChange }: HolidaySectionProps): ReactNode {
  const { holidays, dateFormat } = settings;
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { formatDateRange } = useFormatter(dateFormat);

  function showHolidaySheet(holiday?: Holiday): void {
    showSheet(
      <HolidaySheet
        settings={settings}
        holiday={holiday}
        onSubmit={(edited) => onChange(upsertHoliday(holidays, edited))}
      />,
    );
  }

  function renderHoliday(holiday: Holiday): ReactNode {
    const dates = formatDateRange({ start: holiday.startDate, end: holiday.endDate });
    return (
      <ListRow
        key={holiday.id}
        icon="beach-access"
        iconTone="warning"
        title={holiday.label || t('project.holidays.item')}
        subtitle={dates}
        onPress={() => showHolidaySheet(holiday)}
        remove={{
          label: t('common.removeItem', { name: holiday.label || dates }),
          onPress: () => onChange(holidays.filter((other) => other !== holiday)),
        }}
      />
    );
  }

  return (
    <Section label={t('project.holidays.title')}>
      <RowGroup>
        {holidays.map(renderHoliday)}
        {holidays.length === 0 && (
          <ListRow
            icon="beach-access"
            iconTone="neutral"
            title={t('project.holidays.empty')}
            subtitle={t('project.holidays.emptyHint')}
          />
        )}
      </RowGroup>
      <AddButton label={t('project.holidays.add')} onPress={() => showHolidaySheet()} />
    </Section>
  );
}
