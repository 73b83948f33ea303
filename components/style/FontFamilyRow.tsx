import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FONT_FAMILIES, type FontFamily } from '@/types/project.types';

import { SegmentedRow } from './SegmentedRow';

interface FontFamilyRowProps {
  readonly value: FontFamily | null;
  readonly onChange: (fontFamily: FontFamily) => void;
}

export function FontFamilyRow(props: FontFamilyRowProps): ReactNode {
  const { t } = useTranslation();
  const options = FONT_FAMILIES.map((value) => ({ value, label: t(`style.fonts.${value}`) }));
  return <SegmentedRow label={t('style.font')} options={options} {...props} />;
}
