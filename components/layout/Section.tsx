import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface SectionProps {
  readonly label: string;
  /** A short value opposite the label. */
  readonly detail?: string;
  readonly footnote?: string;
  readonly error?: string;
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function Section({
  label,
  detail,
  footnote,
  error,
  children,
  style,
}: SectionProps): ReactNode {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <SectionLabel role="heading" style={styles.label}>
          {label}
        </SectionLabel>
        {detail ? (
          <Text variant="caption" color="foregroundSubtle">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
      {footnote ? (
        <Text variant="caption" color="foregroundSubtle" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: -2,
  },
  label: { flexShrink: 1 },
  footnote: { paddingHorizontal: SPACING.xs },
});
