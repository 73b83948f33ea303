import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';

import { TextField } from '@/components/ui/TextField';

// The numeric keypads of iOS have no minus key.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps {
  readonly ref: RefObject<TextInput | null>;
  readonly nextFieldRef?: RefObject<TextInput | null>;
  readonly label: string;
  readonly value: string;
  readonly error: string | undefined;
  readonly hasSubmitted: boolean;
  readonly onChangeText: (text: string) => void;
}

/** Until the form is submitted, hides `error` during typing, when the text can be incomplete. */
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
