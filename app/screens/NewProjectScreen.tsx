import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormActions } from '@/components/layout/FormActions';
import { FormScreen } from '@/components/layout/FormScreen';
import { TemplateSection } from '@/components/project/TemplateSection';
import { TitleField } from '@/components/project/TitleField';
import { DateField } from '@/components/ui/DateField';
import { buildNewProject } from '@/core/forms/newProjectForm';
import { useFormGuard } from '@/hooks/useFormGuard';
import { useLibraryActions } from '@/hooks/useLibraryActions';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import type { EditError } from '@/types/edit.types';
import type { ScreenProps } from '@/types/navigation.types';
import type { EpochDay } from '@/types/project.types';
import { describeEditError } from '@/utils/describeEditError';
import { revealInput } from '@/utils/revealInput';

export function NewProjectScreen({ route, navigation }: ScreenProps<'NewProject'>): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { settings } = useSettings();
  const { addProject } = useLibraryActions();
  const openEditor = useOpenEditor();
  const titleRef = useRef<TextInput>(null);
  const [templateId, setTemplateId] = useState(route.params?.templateId ?? null);
  const [startDate, setStartDate] = useState(useToday());
  // The title follows the template until the user types one.
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const [error, setError] = useState<EditError | null>(null);
  const title = typedTitle ?? (templateId === null ? '' : t(`templates.titles.${templateId}`));
  const submitForm = useFormGuard(Boolean(typedTitle?.trim()));

  function changeStartDate(date: EpochDay): void {
    setStartDate(date);
    setError(null);
  }

  function submitProject(): void {
    const result = buildNewProject(
      { title, startDate, templateId },
      { dateFormat: settings.defaultDateFormat, getText: (key) => t(`templates.${key}`), createId },
    );
    if (!result.ok) {
      setError(result.error);
      if (result.error === 'emptyName') revealInput(titleRef.current);
      return;
    }
    submitForm(
      () => {
        addProject(result.project);
        return true;
      },
      () => openEditor(result.project.id),
    );
  }

  return (
    <FormScreen
      title={t('library.newProject')}
      footer={
        <FormActions
          submitLabel={t('project.create')}
          onCancel={() => navigation.goBack()}
          onSubmit={submitProject}
        />
      }
    >
      <TitleField
        ref={titleRef}
        autoFocus={!route.params?.templateId}
        value={title}
        hasError={error === 'emptyName' && title.trim() === ''}
        onChangeText={setTypedTitle}
      />
      <DateField
        label={t('project.startDate')}
        value={startDate}
        error={error && error !== 'emptyName' ? describeEditError(error, t) : undefined}
        onChange={changeStartDate}
      />
      <TemplateSection value={templateId} onChange={setTemplateId} />
    </FormScreen>
  );
}
