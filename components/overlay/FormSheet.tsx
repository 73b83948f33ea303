import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormActions } from '@/components/layout/FormActions';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SIZES } from '@/constants/theme';
import { useDismissSheet } from '@/hooks/useDismissSheet';
import { useWindowClass } from '@/hooks/useWindowClass';

import { PreviewLayout } from './PreviewLayout';
import { Sheet } from './Sheet';

interface FormSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Stays in view while the fields scroll. */
  readonly preview?: ReactNode;
  /** Makes Cancel and every other dismissal ask for confirmation. */
  readonly isDirty: boolean;
  readonly submitLabel?: string;
  readonly onSubmit: () => void;
  /** Adds a Delete button to the footer. */
  readonly onDelete?: () => void;
  readonly children: ReactNode;
}

/** A sheet with Cancel and Save. `onSubmit` and `onDelete` must close it. */
export function FormSheet({
  preview,
  submitLabel,
  onSubmit,
  onDelete,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const dismissSheet = useDismissSheet(sheetProps.isDirty);
  const footer = (
    <View style={styles.footer}>
      {onDelete && (
        <IconButton
          icon="delete-outline"
          variant="outlined"
          color="statusError"
          label={t('common.delete')}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      )}
      <View style={styles.actions}>
        <FormActions submitLabel={submitLabel} onCancel={dismissSheet} onSubmit={onSubmit} />
      </View>
    </View>
  );
  if (!preview) {
    return (
      <Sheet {...sheetProps} footer={footer}>
        {children}
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} footer={footer} isScrollable={false} isFullHeight={isShort}>
      <PreviewLayout preview={preview}>{children}</PreviewLayout>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 10 },
  deleteButton: { width: SIZES.buttonHeight, height: 'auto', borderRadius: RADIUS.card },
  actions: { flex: 1 },
});
