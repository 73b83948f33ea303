import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { AssignmentFields } from '@/components/resources/AssignmentFields';
import { BarPreview } from '@/components/style/BarPreview';
import { StyleFields } from '@/components/style/StyleFields';
import { TextField } from '@/components/ui/TextField';

import { PredecessorSection } from './PredecessorSection';
import { PriorityField } from './PriorityField';
import { ScheduleSection } from './ScheduleSection';
import { TimingFields } from './TimingFields';
import type { TaskFormState } from './useTaskForm';

/** The fields between the type and the custom fields. */
export function TaskDetailFields({ state }: { readonly state: TaskFormState }): ReactNode {
  const { project, target, kind, form, preview, updateForm } = state;
  const { t } = useTranslation();
  return (
    <>
      <TimingFields kind={kind} form={form} preview={preview} onChange={updateForm} />
      <PriorityField value={form.priority} onChange={(priority) => updateForm({ priority })} />
      <Section label={t('fields.names.resources')}>
        <AssignmentFields
          resources={project.resources}
          form={form.assignments}
          onChange={(assignments) => updateForm({ assignments })}
        />
      </Section>
      <PredecessorSection
        project={project}
        target={target}
        timing={form.timing}
        preview={preview}
        onChange={(timing) => updateForm({ timing })}
      />
      <ScheduleSection
        preview={preview}
        deadline={form.deadline}
        onChangeDeadline={(deadline) => updateForm({ deadline })}
      />
      <TextField
        label={t('task.notes')}
        placeholder={t('task.optional')}
        multiline
        value={form.notes}
        onChangeText={(notes) => updateForm({ notes })}
      />
      <Section
        label={t('style.title')}
        footnote={kind === 'summary' ? t('task.parentStyleHint') : undefined}
      >
        <BarPreview
          kind={kind}
          style={form.style}
          percentDone={form.percentDone}
          label={form.name.trim() || t(`fields.types.${form.timing.type}`)}
        />
      </Section>
      <StyleFields
        value={form.style}
        onChange={(patch) => updateForm({ style: { ...form.style, ...patch } })}
      />
    </>
  );
}
