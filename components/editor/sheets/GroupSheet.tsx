import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/overlay/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/core/limits';
import { useCloseSheet } from '@/hooks/useCloseSheet';

interface GroupSheetProps {
  readonly taskCount: number;
  readonly onSubmit: (name: string) => void;
}

export function GroupSheet({ taskCount, onSubmit }: GroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasName = name.trim() !== '';
  const closeSheet = useCloseSheet();

  function submitName(): void {
    setHasSubmitted(true);
    if (!hasName) return;
    closeSheet();
    onSubmit(name.trim());
  }

  return (
    <FormSheet
      title={t('editor.entry.newGroup')}
      subtitle={t('editor.selection.count', { count: taskCount })}
      isDirty={hasName}
      submitLabel={t('editor.commands.group')}
      onSubmit={submitName}
    >
      <TextField
        label={t('editor.entry.groupName')}
        isLabelHidden
        autoFocus
        value={name}
        maxLength={LIMITS.maxTaskNameLength}
        error={hasSubmitted && !hasName ? t('edit.errors.emptyName') : undefined}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </FormSheet>
  );
}
