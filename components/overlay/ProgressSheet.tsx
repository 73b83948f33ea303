import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useDismissSheet } from '@/hooks/useDismissSheet';
import { useTheme } from '@/hooks/useTheme';
import type { ProgressOptions } from '@/types/overlay.types';

import { Sheet } from './Sheet';

interface ProgressSheetProps extends ProgressOptions {
  /** Null while the progress is indeterminate. */
  readonly fraction: number | null;
}

export function ProgressSheet({ title, fraction, onCancel }: ProgressSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cancelJob = useDismissSheet(false, onCancel);
  return (
    <Sheet
      title={title}
      isBlocking
      onDismiss={onCancel}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={cancelJob} />}
    >
      <View style={styles.indicator}>
        {fraction === null ? (
          <ActivityIndicator aria-label={title} color={colors.progressFill} />
        ) : (
          <ProgressBar label={title} percent={fraction * 100} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ indicator: { height: 24, justifyContent: 'center' } });
