import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
  readonly style?: StyleProp<TextStyle>;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = 'foreground', style }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
