import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FontFamilyRow } from '@/components/style/FontFamilyRow';
import { FontSizeRow } from '@/components/style/FontSizeRow';
import { ColorSwatches } from '@/components/ui/ColorSwatches';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { BORDER_PALETTE, FILL_PALETTE } from '@/core/forms/annotationForm';
import { ANNOTATION_KINDS, type Annotation } from '@/types/project.types';

import { AnchorRow } from './AnchorRow';

interface AnnotationFieldsProps {
  readonly annotation: Annotation;
  readonly onChange: (patch: Partial<Annotation>) => void;
}

/** Every field of an annotation except its text. */
export function AnnotationFields({ annotation, onChange }: AnnotationFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('annotation.shape')}
        options={ANNOTATION_KINDS.map((value) => ({
          value,
          label: t(`annotation.kinds.${value}`),
        }))}
        value={annotation.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <ColorSwatches
        label={t('annotation.fill')}
        colors={FILL_PALETTE}
        value={annotation.fill}
        onChange={(fill) => onChange({ fill })}
      />
      <ColorSwatches
        label={t('annotation.border')}
        colors={BORDER_PALETTE}
        value={annotation.border}
        onChange={(border) => onChange({ border })}
      />
      <RowGroup>
        <AnchorRow placement={annotation} onChange={onChange} />
        <FontFamilyRow
          value={annotation.fontFamily}
          onChange={(fontFamily) => onChange({ fontFamily })}
        />
        <FontSizeRow value={annotation.fontSize} onChange={(fontSize) => onChange({ fontSize })} />
        <SwitchRow
          label={t('style.shadow')}
          value={annotation.shadow}
          onChange={(shadow) => onChange({ shadow })}
        />
      </RowGroup>
    </>
  );
}
