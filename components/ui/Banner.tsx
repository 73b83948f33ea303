import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledAction } from '@/types/overlay.types';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  action: 'info',
  neutral: 'info',
  error: 'error',
  warning: 'warning',
  success: 'check-circle',
};

interface BannerProps {
  readonly message: string;
  readonly tone: Tone;
  readonly icon?: IconName;
  readonly action?: LabeledAction;
  readonly onDismiss?: () => void;
  /** For a banner inside a form, as opposed to one that spans the window. */
  readonly isRounded?: boolean;
}

export function Banner(props: BannerProps): ReactNode {
  const { message, tone, icon, action, onDismiss, isRounded } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, tint } = TONES[tone];
  return (
    <View style={[styles.banner, isRounded && styles.rounded, { backgroundColor: colors[tint] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={foreground} />
      <Text variant="outline" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={[styles.action, !onDismiss && styles.lastAction]}
        >
          <Text variant="control" color={foreground} isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={18}
          color={foreground}
          label={t('ui.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZES.pageGutter,
  },
  rounded: { borderRadius: RADIUS.field, paddingLeft: SPACING.md },
  message: { flex: 1, paddingHorizontal: 10, paddingVertical: SPACING.sm },
  action: {
    minWidth: SIZES.touchTarget,
    maxWidth: '40%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  lastAction: { paddingRight: SIZES.pageGutter },
});
