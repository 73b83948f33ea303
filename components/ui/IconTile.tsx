import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly isLarge?: boolean;
}

export function IconTile({ icon, tone = 'action', isLarge = false }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, tint } = TONES[tone];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={isLarge ? 32 : 22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 64, height: 64, borderRadius: 20 },
});
