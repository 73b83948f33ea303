import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import type { TaskForm, TaskFormField } from '@/types/form.types';

import { NumberField } from './NumberField';

interface CustomFieldsProps {
  readonly form: TaskForm;
  readonly invalidFields: readonly TaskFormField[];
  readonly hasSubmitted: boolean;
  readonly integerRef: RefObject<TextInput | null>;
  readonly decimalRef: RefObject<TextInput | null>;
  readonly onChange: (patch: Partial<TaskForm>) => void;
}

export function CustomFields({
  form,
  invalidFields,
  hasSubmitted,
  integerRef,
  decimalRef,
  onChange,
}: CustomFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        nextFieldRef={integerRef}
        label={t('fields.names.customText')}
        placeholder={t('task.optional')}
        value={form.customText}
        onChangeText={(customText) => onChange({ customText })}
      />
      <NumberField
        ref={integerRef}
        nextFieldRef={decimalRef}
        label={t('fields.names.customInt')}
        value={form.customIntText}
        error={invalidFields.includes('customInt') ? t('task.errors.invalidInteger') : undefined}
        hasSubmitted={hasSubmitted}
        onChangeText={(customIntText) => onChange({ customIntText })}
      />
      <NumberField
        ref={decimalRef}
        label={t('fields.names.customFloat')}
        value={form.customFloatText}
        error={invalidFields.includes('customFloat') ? t('task.errors.invalidDecimal') : undefined}
        hasSubmitted={hasSubmitted}
        onChangeText={(customFloatText) => onChange({ customFloatText })}
      />
    </>
  );
}
