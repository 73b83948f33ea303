import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FONTS, SIZES, SPACING } from '@/constants/theme';
import { clamp } from '@/core/math';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { createRowStyles } from './rowStyles';
import { RowText } from './RowText';
import { MAX_COMPACT_FONT_SCALE } from './Text';
import { TextInput } from './TextInput';

const INTEGER_PATTERN = /^-?\d+$/;
const DIGIT_WIDTH = 15;

interface StepperRowProps {
  readonly label: string;
  readonly value: number;
  /** Must not be negative, because the keypad has no minus key. */
  readonly min: number;
  readonly max: number;
  /** Receives an integer between `min` and `max`. */
  readonly onChange: (value: number) => void;
  readonly description?: string;
  readonly error?: string;
  readonly isDisabled?: boolean;
}

export function StepperRow(props: StepperRowProps): ReactNode {
  const { label, value, min, max, onChange, description, error, isDisabled = false } = props;
  const { t } = useTranslation();
  const rowStyles = useThemedStyles(createRowStyles);
  const styles = useThemedStyles(createStyles);
  const { fieldRef, handleFocus, handleBlur } = useFieldFocus();
  // Holds incomplete input, such as an empty field, while the user types.
  const [draftText, setDraftText] = useState<string | null>(null);
  const text = draftText ?? String(value);

  function handleChangeText(nextText: string): void {
    // Further digits can raise a number to `min`, but cannot bring it back below `max`.
    setDraftText(Number(nextText) > max ? null : nextText);
    if (INTEGER_PATTERN.test(nextText)) onChange(clamp(Number(nextText), min, max));
  }

  function stepValue(delta: number): void {
    setDraftText(null);
    onChange(clamp(value + delta, min, max));
  }

  return (
    <View ref={fieldRef} collapsable={false}>
      <View style={[rowStyles.row, styles.row]}>
        <RowText title={label} subtitle={description} />
        <IconButton
          icon="remove"
          color="actionForeground"
          label={t('ui.decrease', { label })}
          isDisabled={isDisabled || value <= min}
          onPress={() => stepValue(-1)}
          style={styles.button}
        />
        <TextInput
          aria-label={label}
          value={text}
          readOnly={isDisabled}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={String(max).length}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          onChangeText={handleChangeText}
          onFocus={handleFocus}
          onBlur={() => {
            setDraftText(null);
            handleBlur();
          }}
          style={[styles.input, { width: text.length * DIGIT_WIDTH }]}
        />
        <IconButton
          icon="add"
          color="actionForeground"
          label={t('ui.increase', { label })}
          isDisabled={isDisabled || value >= max}
          onPress={() => stepValue(1)}
          style={styles.button}
        />
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  row: { gap: SPACING.xs, paddingVertical: 6, paddingRight: 10 },
  button: { backgroundColor: colors.actionTint },
  input: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    fontFamily: FONTS.bold,
    fontSize: 17,
    textAlign: 'center',
  },
  error: { paddingHorizontal: 14, paddingBottom: SPACING.sm },
}));
