import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepperRow } from '@/components/ui/StepperRow';
import { LIMITS } from '@/core/limits';

interface FontSizeRowProps {
  readonly value: number;
  readonly description?: string;
  readonly onChange: (fontSize: number) => void;
}

export function FontSizeRow(props: FontSizeRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepperRow
      label={t('style.fontSize')}
      min={LIMITS.minFontSize}
      max={LIMITS.maxFontSize}
      {...props}
    />
  );
}
