import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { FormActions } from '@/components/layout/FormActions';
import { FormScreen } from '@/components/layout/FormScreen';
import { CustomFields } from '@/components/task/CustomFields';
import { TaskDetailFields } from '@/components/task/TaskDetailFields';
import { useTaskForm } from '@/components/task/useTaskForm';
import { useTaskSubtitle } from '@/components/task/useTaskSubtitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { setType } from '@/core/forms/taskTiming';
import { LIMITS } from '@/core/limits';
import { useOverlay } from '@/hooks/useOverlay';
import type { TaskFormField } from '@/types/form.types';
import type { ScreenProps } from '@/types/navigation.types';
import { TASK_TYPES } from '@/types/project.types';
import { revealInput } from '@/utils/revealInput';

export function TaskEditorScreen({ route, navigation }: ScreenProps<'TaskEditor'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const state = useTaskForm(route.params);
  const { target, kind, form, preview, invalidFields, updateForm, saveForm } = state;
  const subtitle = useTaskSubtitle(preview);
  const nameRef = useRef<TextInput>(null);
  const integerRef = useRef<TextInput>(null);
  const decimalRef = useRef<TextInput>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isNew = target.taskId === null;

  function revealField(field: TaskFormField): void {
    if (field === 'name') revealInput(nameRef.current);
    else if (field === 'customInt') revealInput(integerRef.current);
    else if (field === 'customFloat') revealInput(decimalRef.current);
    else showToast({ message: t('task.errors.checkDates') });
  }

  function submitTask(): void {
    setHasSubmitted(true);
    if (invalidFields.length > 0) revealField(invalidFields[0]);
    else saveForm();
  }

  return (
    <FormScreen
      title={isNew ? t(`task.newTitles.${form.timing.type}`) : t(`task.editTitles.${kind}`)}
      subtitle={subtitle}
      footer={<FormActions onCancel={() => navigation.goBack()} onSubmit={submitTask} />}
    >
      <View style={styles.nameAndType}>
        <TextField
          ref={nameRef}
          label={t('fields.names.name')}
          isLabelHidden
          autoFocus={isNew && form.name === ''}
          maxLength={LIMITS.maxTaskNameLength}
          value={form.name}
          error={
            hasSubmitted && invalidFields.includes('name') ? t('edit.errors.emptyName') : undefined
          }
          onChangeText={(name) => updateForm({ name })}
        />
        {kind !== 'summary' && (
          <SegmentedControl
            label={t('task.type')}
            options={TASK_TYPES.map((value) => ({ value, label: t(`fields.types.${value}`) }))}
            value={form.timing.type}
            onChange={(type) => updateForm({ timing: setType(form.timing, type) })}
          />
        )}
      </View>
      <TaskDetailFields state={state} />
      <CustomFields
        form={form}
        invalidFields={invalidFields}
        hasSubmitted={hasSubmitted}
        integerRef={integerRef}
        decimalRef={decimalRef}
        onChange={updateForm}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ nameAndType: { gap: 10 } });
