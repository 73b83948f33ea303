import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { ShortcutEvent } from '@/types/services.types';

const MODIFIER_KEY = Platform.OS === 'ios' ? '⌘' : 'Ctrl';
const SHIFT_KEY = Platform.OS === 'ios' ? '⇧' : 'Shift';

export function ShortcutKeys({ shortcut }: { readonly shortcut: ShortcutEvent }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const modifiers = shortcut.shiftKey ? [MODIFIER_KEY, SHIFT_KEY] : [MODIFIER_KEY];
  return (
    <View accessible style={styles.keys}>
      {[...modifiers, shortcut.key.toUpperCase()].map((keyName) => (
        <View key={keyName} style={styles.key}>
          <Text variant="control" isCentered>
            {keyName}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  keys: { flexDirection: 'row', gap: SPACING.xs },
  key: {
    minWidth: 30,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.surfaceMuted,
  },
}));
