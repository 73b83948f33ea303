import isDeepEqual from 'fast-deep-equal';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormActions } from '@/components/layout/FormActions';
import { FormScreen } from '@/components/layout/FormScreen';
import { ChartSection } from '@/components/project/ChartSection';
import { ExtraDateSection } from '@/components/project/ExtraDateSection';
import { HolidaySection } from '@/components/project/HolidaySection';
import { TitleField } from '@/components/project/TitleField';
import { WeekdaySection } from '@/components/project/WeekdaySection';
import { DateField } from '@/components/ui/DateField';
import { createWorkCalendar } from '@/core/calendar/workCalendar';
import { updateProjectSettings } from '@/core/edits/projectEdits';
import { createSettingsForm, requiresMoveChoice } from '@/core/forms/projectSettingsForm';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormGuard } from '@/hooks/useFormGuard';
import { useOverlay } from '@/hooks/useOverlay';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import type { ScreenProps } from '@/types/navigation.types';
import type { ProjectSettings } from '@/types/project.types';
import { revealInput } from '@/utils/revealInput';

export function ProjectSettingsScreen({ navigation }: ScreenProps<'ProjectSettings'>): ReactNode {
  const { t } = useTranslation();
  const { project } = useProjectSnapshot();
  const { requestChoice } = useOverlay();
  const applyEdit = useApplyEdit();
  const titleRef = useRef<TextInput>(null);
  const initialForm = createSettingsForm(project);
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { formatDate } = useFormatter(form.dateFormat);
  const submitForm = useFormGuard(!isDeepEqual(initialForm, form));
  const isTitleEmpty = form.title.trim() === '';

  function updateForm(patch: Partial<ProjectSettings>): void {
    setForm((current) => ({ ...current, ...patch }));
  }

  function saveSettings(shouldMoveTasks: boolean): void {
    const args = { settings: form, shouldMoveTasks };
    submitForm(() => applyEdit((current) => updateProjectSettings(current, args)).ok);
  }

  async function requestMoveChoiceAndSave(): Promise<void> {
    const shouldMoveTasks = await requestChoice({
      title: t('project.moveTasks.title'),
      message: t('project.moveTasks.message', { date: formatDate(form.startDate) }),
      choices: [
        { value: true, label: t('project.moveTasks.move') },
        { value: false, label: t('project.moveTasks.keep') },
      ],
    });
    if (shouldMoveTasks !== null) saveSettings(shouldMoveTasks);
  }

  function submitSettings(): void {
    setHasSubmitted(true);
    if (isTitleEmpty) revealInput(titleRef.current);
    else if (requiresMoveChoice(project, form)) void requestMoveChoiceAndSave();
    else saveSettings(false);
  }

  return (
    <FormScreen
      title={t('project.settingsTitle')}
      footer={<FormActions onCancel={() => navigation.goBack()} onSubmit={submitSettings} />}
    >
      <TitleField
        ref={titleRef}
        value={form.title}
        hasError={hasSubmitted && isTitleEmpty}
        onChangeText={(title) => updateForm({ title })}
      />
      <DateField
        label={t('project.startDate')}
        value={form.startDate}
        dateFormat={form.dateFormat}
        calendar={createWorkCalendar(form)}
        onChange={(startDate) => updateForm({ startDate })}
      />
      <WeekdaySection
        weekdays={form.workingWeekdays}
        onChange={(workingWeekdays) => updateForm({ workingWeekdays })}
      />
      <HolidaySection settings={form} onChange={(holidays) => updateForm({ holidays })} />
      <ExtraDateSection
        settings={form}
        onChange={(extraWorkingDates) => updateForm({ extraWorkingDates })}
      />
      <ChartSection settings={form} onChange={updateForm} />
    </FormScreen>
  );
}
