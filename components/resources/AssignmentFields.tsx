import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { RADIUS, SPACING } from '@/constants/theme';
import { removeNewName, setResourceAssigned, submitPendingName } from '@/core/forms/assignmentForm';
import type { AssignmentForm } from '@/types/form.types';
import type { Resource } from '@/types/project.types';

interface AssignmentFieldsProps {
  readonly resources: readonly Resource[];
  readonly form: AssignmentForm;
  /** Shows and focuses the name field on mount. */
  readonly isInitiallyAdding?: boolean;
  readonly onChange: (form: AssignmentForm) => void;
}

/** A chip per resource, and a name field that adds more. */
export function AssignmentFields(props: AssignmentFieldsProps): ReactNode {
  const { resources, form, isInitiallyAdding = false, onChange } = props;
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(isInitiallyAdding);
  const hasNames = resources.length + form.newNames.length > 0;

  function submitName(): void {
    // Return on an empty field ends the entry. Otherwise the field stays open for the next name.
    if (form.pendingName.trim() === '') setIsAdding(false);
    onChange(submitPendingName(form, resources));
  }

  return (
    <View style={styles.container}>
      {(hasNames || !isAdding) && (
        <ChipGroup label={t('fields.names.resources')}>
          {resources.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={form.mixedIds.includes(id) ? t('resources.partlyAssigned', { name }) : name}
              icon={form.mixedIds.includes(id) ? 'remove' : undefined}
              isSelected={form.assignedIds.includes(id)}
              onPress={() =>
                onChange(setResourceAssigned(form, id, !form.assignedIds.includes(id)))
              }
            />
          ))}
          {form.newNames.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected
              onPress={() => onChange(removeNewName(form, name))}
            />
          ))}
          {!isAdding && (
            <Chip
              icon="add"
              label={t('resources.add')}
              isIconOnly={hasNames}
              onPress={() => setIsAdding(true)}
            />
          )}
        </ChipGroup>
      )}
      {isAdding && (
        <View style={styles.entry}>
          <TextField
            label={t('resources.personName')}
            isLabelHidden
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            submitBehavior="submit"
            value={form.pendingName}
            onChangeText={(pendingName) => onChange({ ...form, pendingName })}
            onSubmitEditing={submitName}
            style={styles.nameField}
          />
          <Button
            variant="secondary"
            isCompact
            label={t('common.add')}
            isDisabled={form.pendingName.trim() === ''}
            onPress={submitName}
            style={styles.addButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  entry: { flexDirection: 'row', gap: SPACING.sm },
  nameField: { flex: 1 },
  addButton: { maxWidth: '45%', borderRadius: RADIUS.field },
});
