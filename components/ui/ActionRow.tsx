import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TONES } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { Icon, type IconName } from './Icon';
import { createRowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionRowProps {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly tone?: 'action' | 'error';
  readonly isDisabled?: boolean;
}

export function ActionRow({
  label,
  icon,
  onPress,
  tone = 'action',
  isDisabled,
}: ActionRowProps): ReactNode {
  const rowStyles = useThemedStyles(createRowStyles);
  const color = TONES[tone].foreground;
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyles.row}
      pressedStyle={rowStyles.pressed}
    >
      <Icon name={icon} color={color} />
      <Text variant="rowTitle" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
