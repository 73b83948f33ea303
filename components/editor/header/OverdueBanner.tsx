import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommand } from '@/components/editor/commands/useCommand';
import { Banner } from '@/components/ui/Banner';
import { memoizeLatest } from '@/core/memoize';
import { countOverdueTasks } from '@/core/schedule/status';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { useToday } from '@/hooks/useToday';

const getCachedOverdueCount = memoizeLatest(countOverdueTasks);

/** Once dismissed, it stays hidden until the project is opened again. */
export function OverdueBanner({ isHidden }: { readonly isHidden: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const rescheduleAction = useCommand('reschedule');
  const count = useProjectSelector((state) => getCachedOverdueCount(state.schedule, today));
  const [isDismissed, setIsDismissed] = useState(false);
  if (isHidden || isDismissed || count === 0) return null;
  return (
    <Banner
      tone="error"
      message={t('editor.overdue', { count })}
      action={rescheduleAction}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
