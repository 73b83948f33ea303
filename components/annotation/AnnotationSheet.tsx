import isDeepEqual from 'fast-deep-equal';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormSheet } from '@/components/overlay/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { finalizeAnnotation } from '@/core/forms/annotationForm';
import { LIMITS } from '@/core/limits';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import type { Annotation } from '@/types/project.types';
import { revealInput } from '@/utils/revealInput';

import { AnnotationFields } from './AnnotationFields';
import { AnnotationPreview } from './AnnotationPreview';

/** The sheet closes when `onSave` or `onDelete` returns true. */
interface AnnotationSheetProps {
  readonly original: Annotation;
  readonly onSave: (annotation: Annotation) => boolean;
  /** Omitted for a new annotation. */
  readonly onDelete?: () => Promise<boolean>;
}

export function AnnotationSheet({ original, onSave, onDelete }: AnnotationSheetProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const textRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState(original);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isNew = onDelete === undefined;
  const isTextEmpty = draft.text.trim() === '';
  const title = t(`annotation.kinds.${draft.kind}`);
  const previewDraft = isTextEmpty ? { ...draft, text: title } : draft;

  function updateDraft(patch: Partial<Annotation>): void {
    setDraft((current) => ({ ...current, ...patch }));
  }

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (isTextEmpty) revealInput(textRef.current);
    else if (onSave(finalizeAnnotation(original, draft))) closeSheet();
  }

  async function handleDelete(): Promise<void> {
    if (await onDelete?.()) closeSheet();
  }

  return (
    <FormSheet
      title={title}
      preview={<AnnotationPreview annotation={finalizeAnnotation(original, previewDraft)} />}
      isDirty={!isDeepEqual(original, draft)}
      onSubmit={handleSubmit}
      onDelete={isNew ? undefined : () => void handleDelete()}
    >
      <TextField
        ref={textRef}
        label={t('annotation.text')}
        isLabelHidden
        multiline
        hasCounter
        autoFocus={isNew}
        maxLength={LIMITS.maxAnnotationLength}
        value={draft.text}
        error={hasSubmitted && isTextEmpty ? t('annotation.emptyText') : undefined}
        onChangeText={(text) => updateDraft({ text })}
      />
      <AnnotationFields annotation={draft} onChange={updateDraft} />
    </FormSheet>
  );
}
