import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';

import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { estimateLabelWidth } from '@/components/ui/estimateLabelWidth';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { SIZES, SPACING } from '@/constants/theme';
import { LIMITS } from '@/core/limits';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useWindowClass } from '@/hooks/useWindowClass';

import type { QuickEntryController } from './useQuickEntry';

/** The padding, gaps and icon of the option row, in points. */
const OPTION_ROW_FIXED_WIDTH = 132;

/** The name field above the keyboard. Return adds the task and keeps the field open. */
export function QuickEntry({
  controller,
}: {
  readonly controller: QuickEntryController;
}): ReactNode {
  const { draft, isDirty, updateDraft, submitDraft, closeEntry, openDetails } = controller;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isSingleRow } = useWindowClass();
  const isMilestone = draft.type === 'milestone';

  const inputRef = useRef<TextInput>(null);

  // Typing continues after each toggle and each added task, also if the keyboard was dismissed.
  useEffect(() => inputRef.current?.focus(), [draft.type, draft.linkToPrevious, isDirty]);

  function finishEntry(): void {
    if (!isDirty || submitDraft()) closeEntry();
  }

  return (
    <BottomBar>
      <View style={isSingleRow ? styles.singleRow : styles.twoRows}>
        <View style={[styles.nameRow, isSingleRow && styles.growing]}>
          <IconButton
            icon={isMilestone ? 'flag' : 'outlined-flag'}
            variant="outlined"
            color="foregroundSubtle"
            label={t('fields.types.milestone')}
            isSelected={isMilestone}
            onPress={() => updateDraft({ type: isMilestone ? 'task' : 'milestone' })}
            style={styles.fieldButton}
          />
          <TextField
            ref={inputRef}
            label={t(isMilestone ? 'editor.entry.milestoneName' : 'editor.entry.taskName')}
            isLabelHidden
            autoFocus
            disableFullscreenUI
            value={draft.name}
            maxLength={LIMITS.maxTaskNameLength}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={(name) => updateDraft({ name })}
            onSubmitEditing={isDirty ? submitDraft : closeEntry}
            style={styles.growing}
          />
          <IconButton
            icon="add"
            color="onAction"
            label={t('common.add')}
            isDisabled={!isDirty}
            onPress={submitDraft}
            style={[styles.fieldButton, styles.addButton]}
          />
        </View>
        <View style={[styles.optionRow, !isSingleRow && styles.secondRow]}>
          <Chip
            role="checkbox"
            icon={draft.linkToPrevious ? 'check' : 'link'}
            label={t('editor.entry.linkToPrevious')}
            isSelected={draft.linkToPrevious}
            onPress={() => updateDraft({ linkToPrevious: !draft.linkToPrevious })}
            style={styles.shrinking}
          />
          <DetailsChip onPress={openDetails} />
          <Button
            variant="text"
            label={t('common.done')}
            onPress={finishEntry}
            style={styles.doneButton}
          />
        </View>
      </View>
    </BottomBar>
  );
}

/** Shows only an icon when the three labels of the option row do not fit side by side. */
function DetailsChip({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const label = t('editor.entry.details');
  const labelsWidth =
    estimateLabelWidth(t('editor.entry.linkToPrevious'), 'control', fontScale) +
    estimateLabelWidth(label, 'control', fontScale) +
    estimateLabelWidth(t('common.done'), 'button', fontScale);
  const isIconOnly = labelsWidth + OPTION_ROW_FIXED_WIDTH > width;
  return (
    <Chip
      label={label}
      icon={isIconOnly ? 'edit' : undefined}
      isIconOnly={isIconOnly}
      onPress={onPress}
    />
  );
}

const createStyles = defineStyles(({ colors }) => ({
  twoRows: { gap: SPACING.xs, paddingTop: 10, paddingBottom: 6 },
  singleRow: { flexDirection: 'row', paddingVertical: 6 },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SIZES.pageGutter,
  },
  optionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: SPACING.sm,
  },
  secondRow: { flexWrap: 'wrap', rowGap: 0, paddingLeft: SIZES.pageGutter },
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
  fieldButton: { width: SIZES.fieldHeight, height: SIZES.fieldHeight },
  addButton: { backgroundColor: colors.action },
  doneButton: { marginLeft: 'auto', paddingHorizontal: SPACING.sm },
}));
