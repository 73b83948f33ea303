import type { ReactNode } from 'react';

import { ColorMark } from '@/components/ui/ColorMark';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createRowStyles } from '@/components/ui/rowStyles';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { HexColor } from '@/types/project.types';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
  /** Replaces `description` in a long list: it runs only for mounted rows and is not searched. */
  readonly getDescription?: () => string;
  readonly icon?: IconName;
  readonly color?: HexColor;
}

interface OptionRowProps {
  readonly option: Option<unknown>;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactNode {
  const rowStyles = useThemedStyles(createRowStyles);
  const styles = useThemedStyles(createStyles);
  const description = option.description ?? option.getDescription?.();
  return (
    <Touchable
      role="radio"
      label={option.label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[rowStyles.row, isSelected && styles.selected]}
      pressedStyle={rowStyles.pressed}
    >
      {option.color ? <ColorMark color={option.color} /> : null}
      {option.icon && <Icon name={option.icon} color="brand" />}
      <RowText title={option.label} subtitle={description} />
      {isSelected && <Icon name="check" color="actionForeground" />}
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  selected: { backgroundColor: colors.actionTint },
}));
