import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorMark } from '@/components/ui/ColorMark';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Formatter } from '@/types/format.types';
import type { ScheduledTask } from '@/types/schedule.types';

const MAX_INDENT_DEPTH = 4;

interface ImportedTaskRowProps {
  readonly scheduledTask: ScheduledTask;
  readonly formatter: Formatter;
}

export function ImportedTaskRow({ scheduledTask, formatter }: ImportedTaskRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { task, depth, isParent, durationDays } = scheduledTask;
  return (
    <View style={{ paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.md }}>
      <ListRow
        leading={<ColorMark color={isParent ? colors.brand : task.color} />}
        title={task.name}
        subtitle={formatter.formatDateRange(scheduledTask)}
        value={
          task.type === 'milestone'
            ? t('fields.types.milestone')
            : formatter.formatDuration(durationDays)
        }
      />
    </View>
  );
}
