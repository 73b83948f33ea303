import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { ButtonVariant } from '@/types/overlay.types';

interface FormActionsProps {
  readonly onCancel: () => void;
  readonly onSubmit: () => void;
  readonly cancelLabel?: string;
  readonly submitLabel?: string;
  readonly cancelIcon?: IconName;
  readonly submitIcon?: IconName;
  readonly submitVariant?: ButtonVariant;
  readonly isCancelDisabled?: boolean;
  readonly isSubmitDisabled?: boolean;
}

/** The pair of footer buttons, Cancel and Save by default. */
export function FormActions(props: FormActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={props.cancelLabel ?? t('common.cancel')}
        icon={props.cancelIcon}
        isDisabled={props.isCancelDisabled}
        isCompact={isShort}
        onPress={props.onCancel}
        style={styles.cancelButton}
      />
      <Button
        variant={props.submitVariant}
        label={props.submitLabel ?? t('common.save')}
        icon={props.submitIcon}
        isDisabled={props.isSubmitDisabled}
        isCompact={isShort}
        onPress={props.onSubmit}
        style={styles.submitButton}
      />
    </View>
  );
}

// Labels that do not fit side by side wrap into two full-width rows.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  cancelButton: { flexGrow: 1, minWidth: 96, maxWidth: '100%', paddingHorizontal: SPACING.md },
  submitButton: { flexGrow: 5, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
