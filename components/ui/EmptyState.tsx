import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  readonly illustration?: ReactNode;
  /** The buttons that lead out of the state. */
  readonly children?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { title, message, icon, tone, illustration, children, style } = props;
  return (
    <View style={[styles.container, style]}>
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} isLarge />}
      <View style={styles.text}>
        <Text role="heading" variant="sheetTitle" isCentered>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color="foregroundSubtle" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: 20,
  },
  text: { alignSelf: 'stretch', gap: 6 },
  actions: { alignSelf: 'stretch', gap: SPACING.xs },
});
