import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { FONTS, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { MAX_FONT_SCALE } from './Text';

/** The predecessor of `submitBehavior: 'submit'`, for renderers that do not implement that prop. */
const KEEP_FOCUS_PROPS = { blurOnSubmit: false };

export interface TextInputProps extends NativeTextInputProps {
  readonly ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. The enclosing field draws the border and the focus state. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <NativeTextInput
      placeholderTextColor={colors.foregroundSubtle}
      cursorColor={colors.progressFill}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(inputProps.submitBehavior === 'submit' && KEEP_FOCUS_PROPS)}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const createStyles = defineStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.foreground,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
