import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { SIGNED_KEYBOARD } from '@/components/ui/TextInput';

interface NumberFieldProps {
  readonly ref: RefObject<TextInput | null>;
  readonly nextFieldRef?: RefObject<TextInput | null>;
  readonly label: string;
  readonly value: string;
  readonly error: string | undefined;
  readonly hasSubmitted: boolean;
  readonly onChangeText: (text: string) => void;
}

/** Until the form is submitted, hides `error` during typing, when a lone minus sign is expected. */
export function NumberField({ error, hasSubmitted, ...fieldProps }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextField
      {...fieldProps}
      placeholder={t('task.optional')}
      keyboardType={SIGNED_KEYBOARD}
      autoCorrect={false}
      error={isFocused && !hasSubmitted ? undefined : error}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
