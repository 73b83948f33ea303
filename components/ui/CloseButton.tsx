import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZES } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 34;

export function CloseButton({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable label={t('common.close')} onPress={() => onPress()} style={styles.target}>
      <View style={styles.circle}>
        <Icon name="close" color="foregroundSubtle" />
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  target: {
    padding: (SIZES.touchTarget - CIRCLE_SIZE) / 2,
    marginRight: (CIRCLE_SIZE - SIZES.touchTarget) / 2,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderDefault,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
