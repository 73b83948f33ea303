import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { FieldError } from './FieldError';
import { createFieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps {
  readonly label: string;
  readonly text: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly error?: string;
  readonly hasChevron?: boolean;
  readonly isLabelHidden?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A field whose value is chosen in a sheet. */
export function SelectField(props: SelectFieldProps): ReactNode {
  const { label, text, onPress, icon, error, hasChevron, isDisabled = false, style } = props;
  const fieldStyles = useThemedStyles(createFieldStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[fieldStyles.container, style]}>
      {!props.isLabelHidden && <SectionLabel>{label}</SectionLabel>}
      <Touchable
        label={label}
        aria-valuetext={text}
        accessibilityHint={error}
        isDisabled={isDisabled}
        onPress={() => onPress()}
        style={[
          fieldStyles.frame,
          fieldStyles.row,
          styles.frame,
          hasChevron && styles.chevronFrame,
          isDisabled && styles.readOnly,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="foregroundSubtle" />}
        <Text
          variant="bodyStrong"
          color={isDisabled ? 'foregroundSubtle' : 'foreground'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </Text>
        {hasChevron && <Icon name="expand-more" color="foregroundSubtle" />}
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  // Leaves space for a Japanese date in half the width of a small phone.
  frame: { gap: 6 },
  chevronFrame: { paddingRight: SPACING.sm },
  // A disabled field still shows a value that the user needs to read.
  readOnly: { opacity: 1, backgroundColor: colors.surfaceMuted },
  text: { flex: 1 },
}));
