import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { Text } from './Text';

interface SectionLabelProps {
  readonly children: string;
  readonly role?: 'heading';
  readonly style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, role, style }: SectionLabelProps): ReactNode {
  const { i18n } = useTranslation();
  // `textTransform` ignores the app's language, and would drop the dot of a Turkish capital İ.
  const text = i18n.language === 'tr' ? children.replaceAll('i', 'İ') : children;
  return (
    <Text role={role} variant="sectionLabel" color="foregroundSubtle" style={[styles.label, style]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { textTransform: 'uppercase' } });
