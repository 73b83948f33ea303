import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInput as NativeTextInput,
  type ViewStyle,
} from 'react-native';

import { FONTS, SIZES, SPACING } from '@/constants/theme';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { FieldError } from './FieldError';
import { createFieldStyles } from './fieldStyles';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  readonly value: string;
  readonly error?: string;
  /** Shows `label` as the placeholder instead of above the field. */
  readonly isLabelHidden?: boolean;
  /** Requires `maxLength`. */
  readonly hasCounter?: boolean;
  /** The field that the Return key moves to. */
  readonly nextFieldRef?: RefObject<NativeTextInput | null>;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  isLabelHidden = false,
  hasCounter = false,
  nextFieldRef,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { value, multiline, maxLength, onFocus, onBlur, onSubmitEditing } = inputProps;
  const { t } = useTranslation();
  const fieldStyles = useThemedStyles(createFieldStyles);
  const { fieldRef, isFocused, handleFocus, handleBlur } = useFieldFocus();
  const returnKeyProps = nextFieldRef ? NEXT_KEY_PROPS : DONE_KEY_PROPS;
  // On iOS, a font change at the first character would interrupt a CJK input method's composition.
  const hasValueFont = isFocused || value !== '';
  return (
    <View ref={fieldRef} collapsable={false} style={[fieldStyles.container, style]}>
      {!isLabelHidden && <SectionLabel>{label}</SectionLabel>}
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholder={isLabelHidden ? label : undefined}
          {...(multiline ? null : returnKeyProps)}
          {...inputProps}
          onFocus={(event) => {
            handleFocus();
            onFocus?.(event);
          }}
          onBlur={(event) => {
            handleBlur();
            onBlur?.(event);
          }}
          onSubmitEditing={(event) => {
            nextFieldRef?.current?.focus();
            onSubmitEditing?.(event);
          }}
          style={[styles.input, multiline ? styles.multiline : hasValueFont && styles.valueFont]}
        />
        {hasCounter && (
          <Text variant="caption" color="foregroundSubtle" isTabular style={styles.counter}>
            {t('ui.characterCount', { length: value.length, maxLength })}
          </Text>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const NEXT_KEY_PROPS: TextInputProps = { returnKeyType: 'next', submitBehavior: 'submit' };
const DONE_KEY_PROPS: TextInputProps = { returnKeyType: 'done' };

const styles = StyleSheet.create({
  input: { minHeight: SIZES.fieldHeight - 2, paddingHorizontal: SPACING.md },
  valueFont: { fontFamily: FONTS.semiBold },
  multiline: {
    minHeight: 68,
    maxHeight: 160,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  counter: { alignSelf: 'flex-end', paddingHorizontal: 10, paddingBottom: 6 },
});
