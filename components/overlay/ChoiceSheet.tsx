import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormActions } from '@/components/layout/FormActions';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import type { ChoiceOptions } from '@/types/overlay.types';

import { Sheet } from './Sheet';

interface ChoiceSheetProps extends ChoiceOptions<unknown> {
  readonly onAnswer: (choiceIndex: number | null) => void;
}

/** The sheet of `requestConfirmation` and `requestChoice`. */
export function ChoiceSheet({
  title,
  message,
  cancelLabel,
  choices,
  onAnswer,
}: ChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  function submitAnswer(choiceIndex: number | null): void {
    closeSheet();
    onAnswer(choiceIndex);
  }

  return (
    <Sheet title={title} onDismiss={() => onAnswer(null)}>
      {message ? (
        <Text color="foregroundSubtle" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {choices.length === 1 ? (
        <FormActions
          cancelLabel={cancelLabel}
          submitLabel={choices[0].label}
          submitVariant={choices[0].variant}
          onCancel={() => submitAnswer(null)}
          onSubmit={() => submitAnswer(0)}
        />
      ) : (
        <View style={styles.choices}>
          {choices.map((choice, index) => (
            <Button
              key={choice.label}
              label={choice.label}
              variant={choice.variant ?? (index === 0 ? 'primary' : 'secondary')}
              onPress={() => submitAnswer(index)}
            />
          ))}
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => submitAnswer(null)}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  choices: { gap: SPACING.sm },
});
