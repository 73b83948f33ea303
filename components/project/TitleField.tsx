import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/core/limits';

interface TitleFieldProps {
  readonly ref: RefObject<TextInput | null>;
  readonly value: string;
  readonly hasError: boolean;
  readonly autoFocus?: boolean;
  readonly onChangeText: (title: string) => void;
}

export function TitleField({ hasError, ...fieldProps }: TitleFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={t('project.name')}
      isLabelHidden
      maxLength={LIMITS.maxTitleLength}
      error={hasError ? t('edit.errors.emptyName') : undefined}
    />
  );
}
