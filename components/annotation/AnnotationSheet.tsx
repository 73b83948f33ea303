import isDeepEqual from 'fast-deep-equal';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormSheet } from '@/components/overlay/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { addAnnotation, deleteAnnotation, updateAnnotation } from '@/core/edits/annotationEdits';
import {
  createAnnotation,
  finalizeAnnotation,
  type AnnotationPlacement,
} from '@/core/forms/annotationForm';
import { LIMITS } from '@/core/limits';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useOverlay } from '@/hooks/useOverlay';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useServices } from '@/hooks/useServices';
import type { Annotation, IdGenerator, Project } from '@/types/project.types';
import { revealInput } from '@/utils/revealInput';

import { AnnotationFields } from './AnnotationFields';
import { AnnotationPreview } from './AnnotationPreview';

type AnnotationSheetProps =
  { readonly annotationId: string } | { readonly placement: AnnotationPlacement };

/** Edits the annotation with `annotationId`, or creates one at `placement`. */
export function AnnotationSheet(props: AnnotationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { getState, updateViewState } = useProjectActions();
  const { requestConfirmation } = useOverlay();
  const applyEdit = useApplyEdit();
  const closeSheet = useCloseSheet();
  const textRef = useRef<TextInput>(null);
  const [original] = useState(() => getOriginalAnnotation(getState().project, props, createId));
  const [draft, setDraft] = useState(original);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isNew = 'placement' in props;
  const isDirty = !isDeepEqual(original, draft);
  const isTextEmpty = draft.text.trim() === '';
  const title = t(`annotation.kinds.${draft.kind}`);

  function updateDraft(patch: Partial<Annotation>): void {
    setDraft((current) => ({ ...current, ...patch }));
  }

  function saveAnnotation(): void {
    setHasSubmitted(true);
    if (isTextEmpty) {
      revealInput(textRef.current);
      return;
    }
    const annotation = finalizeAnnotation(original, draft);
    const result = applyEdit((project) =>
      isNew
        ? addAnnotation(project, { annotation })
        : updateAnnotation(project, { annotationId: annotation.id, patch: annotation }),
    );
    if (!result.ok) return;
    updateViewState({
      selectedAnnotationId: annotation.id,
      selectedTaskIds: new Set(),
      selectionMode: 'single',
    });
    closeSheet();
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`annotation.deleteTitles.${original.kind}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    applyEdit((project) => deleteAnnotation(project, { annotationId: original.id }));
    closeSheet();
  }

  return (
    <FormSheet
      title={title}
      isDirty={isDirty}
      onSubmit={saveAnnotation}
      onDelete={isNew ? undefined : () => void confirmDelete()}
    >
      <AnnotationPreview
        annotation={finalizeAnnotation(original, isTextEmpty ? { ...draft, text: title } : draft)}
      />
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

function getOriginalAnnotation(
  project: Project,
  props: AnnotationSheetProps,
  createId: IdGenerator,
): Annotation {
  if ('placement' in props) return createAnnotation(createId(), props.placement);
  const annotation = project.annotations.find(({ id }) => id === props.annotationId);
  if (!annotation) throw new Error(`The open project has no annotationId "${props.annotationId}"`);
  return annotation;
}
