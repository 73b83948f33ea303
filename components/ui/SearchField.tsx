import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { createFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** Also the placeholder. */
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useThemedStyles(createFieldStyles);
  const { fieldRef, isFocused, handleFocus, handleBlur } = useFieldFocus();
  return (
    <View
      ref={fieldRef}
      style={[
        fieldStyles.frame,
        fieldStyles.row,
        styles.frame,
        isFocused && fieldStyles.focused,
        style,
      ]}
    >
      <Icon name="search" size={20} color="foregroundSubtle" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="cancel"
          iconSize={18}
          color="foregroundSubtle"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: SIZES.touchTarget },
  // Both overlap the border, so that they are full touch targets without adding to the height.
  input: { flex: 1, alignSelf: 'stretch', marginVertical: -1 },
  clearButton: { marginVertical: -1 },
});
