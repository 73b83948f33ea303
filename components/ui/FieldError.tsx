import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  readonly message: string | undefined;
  readonly style?: StyleProp<ViewStyle>;
}

export function FieldError({ message, style }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={[styles.row, style]}>
      <Icon name="error-outline" size={16} color="statusError" />
      <Text role="alert" variant="caption" color="statusError" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});
