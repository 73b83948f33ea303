import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorSwatches } from '@/components/ui/ColorSwatches';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { BAR_PALETTE } from '@/core/defaults';
import type { StyleProperty } from '@/core/forms/styleForm';
import { LINE_TYPES, type TaskStyle } from '@/types/project.types';

import { FontFamilyRow } from './FontFamilyRow';
import { FontSizeRow } from './FontSizeRow';
import { SegmentedRow } from './SegmentedRow';

interface StyleFieldsProps {
  readonly value: TaskStyle;
  /** The properties that differ between the tasks being edited. */
  readonly mixedProperties?: readonly StyleProperty[];
  readonly onChange: (patch: Partial<TaskStyle>) => void;
}

export function StyleFields({
  value,
  mixedProperties = [],
  onChange,
}: StyleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isMixed = (property: StyleProperty): boolean => mixedProperties.includes(property);
  return (
    <>
      <ColorSwatches
        label={t('style.color')}
        colors={BAR_PALETTE}
        value={isMixed('color') ? null : value.color}
        onChange={(color) => onChange({ color })}
      />
      <RowGroup>
        <SegmentedRow
          label={t('style.lineType')}
          options={LINE_TYPES.map((type) => ({ value: type, label: t(`style.lineTypes.${type}`) }))}
          value={isMixed('lineType') ? null : value.lineType}
          onChange={(lineType) => onChange({ lineType })}
        />
        <FontFamilyRow
          value={isMixed('fontFamily') ? null : value.fontFamily}
          onChange={(fontFamily) => onChange({ fontFamily })}
        />
        <FontSizeRow
          value={value.fontSize}
          description={isMixed('fontSize') ? t('style.mixed') : undefined}
          onChange={(fontSize) => onChange({ fontSize })}
        />
        <SwitchRow
          label={t('style.shadow')}
          description={isMixed('shadow') ? t('style.mixed') : undefined}
          value={value.shadow}
          onChange={(shadow) => onChange({ shadow })}
        />
      </RowGroup>
    </>
  );
}
