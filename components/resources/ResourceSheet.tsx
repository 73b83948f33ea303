import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/overlay/FormSheet';
import { ColorSwatches } from '@/components/ui/ColorSwatches';
import { TextField } from '@/components/ui/TextField';
import { BAR_PALETTE } from '@/core/defaults';
import {
  addResource,
  findResourceNameError,
  getNextResourceColor,
  updateResource,
} from '@/core/edits/resourceEdits';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import { useServices } from '@/hooks/useServices';
import type { Resource } from '@/types/project.types';
import { describeEditError } from '@/utils/describeEditError';

/** Edits the name and the color of `resource`, or creates a resource if it is undefined. */
export function ResourceSheet({ resource }: { readonly resource?: Resource }): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { project } = useProjectSnapshot();
  const applyEdit = useApplyEdit();
  const closeSheet = useCloseSheet();
  const initial = resource ?? { name: '', color: getNextResourceColor(project.resources) };
  const [name, setName] = useState(initial.name);
  const [color, setColor] = useState(initial.color);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = findResourceNameError(project, name, resource?.id);

  function saveResource(): void {
    setHasSubmitted(true);
    if (nameError) return;
    const result = applyEdit((current) =>
      resource
        ? updateResource(current, { resourceId: resource.id, name, color })
        : addResource(current, { name, color, createId }),
    );
    if (result.ok) closeSheet();
  }

  return (
    <FormSheet
      title={resource ? t('resources.edit') : t('resources.add')}
      isDirty={name !== initial.name || color !== initial.color}
      onSubmit={saveResource}
    >
      <TextField
        label={t('resources.personName')}
        isLabelHidden
        autoFocus={!resource}
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        error={hasSubmitted && nameError ? describeEditError(nameError, t) : undefined}
        onChangeText={setName}
        onSubmitEditing={saveResource}
      />
      <ColorSwatches
        label={t('style.color')}
        colors={BAR_PALETTE}
        value={color}
        onChange={setColor}
      />
    </FormSheet>
  );
}
