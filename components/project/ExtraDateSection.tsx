import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { DateSheet } from '@/components/overlay/DateSheet';
import { AddButton } from '@/components/ui/AddButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { getWeekday } from '@/core/calendar/epochDay';
import { createWorkCalendar } from '@/core/calendar/workCalendar';
import { addExtraWorkingDate } from '@/core/forms/projectSettingsForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlay } from '@/hooks/useOverlay';
import { useToday } from '@/hooks/useToday';
import type { EpochDay, ProjectSettings } from '@/types/project.types';

interface ExtraDateSectionProps {
  readonly settings: ProjectSettings;
  readonly onChange: (extraWorkingDates: readonly EpochDay[]) => void;
}

export function ExtraDateSection({ settings, onChange }: ExtraDateSectionProps): ReactNode {
  const { extraWorkingDates: dates, dateFormat, startDate } = settings;
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { formatDate, formatWeekday } = useFormatter(dateFormat);
  const today = useToday();

  function showDateSheet(): void {
    showSheet(
      <DateSheet
        title={t('project.extraDates.add')}
        value={null}
        calendar={createWorkCalendar(settings)}
        initialDay={Math.max(today, startDate)}
        onSelect={(date) => onChange(addExtraWorkingDate(dates, date))}
      />,
    );
  }

  return (
    <Section label={t('project.extraDates.title')} footnote={t('project.extraDates.hint')}>
      {dates.length > 0 && (
        <RowGroup>
          {dates.map((date) => (
            <ListRow
              key={date}
              icon="event-available"
              iconTone="success"
              title={formatDate(date)}
              subtitle={formatWeekday(getWeekday(date), 'wide')}
              remove={{
                label: t('common.removeItem', { name: formatDate(date) }),
                onPress: () => onChange(dates.filter((other) => other !== date)),
              }}
            />
          ))}
        </RowGroup>
      )}
      <AddButton label={t('project.extraDates.add')} onPress={showDateSheet} />
    </Section>
  );
}
