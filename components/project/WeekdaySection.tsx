import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES } from '@/constants/theme';
import { listWeekdays } from '@/core/calendar/monthGrid';
import { toggleWeekday } from '@/core/forms/projectSettingsForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { Weekday } from '@/types/project.types';

/** Half of the gap between two toggles. It belongs to their touch targets. */
const TARGET_PADDING = 2.5;

interface WeekdaySectionProps {
  readonly weekdays: readonly Weekday[];
  readonly onChange: (weekdays: readonly Weekday[]) => void;
}

export function WeekdaySection({ weekdays, onChange }: WeekdaySectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const styles = useThemedStyles(createStyles);
  const firstWeekday = useServices().localization.getFirstWeekday();
  const [isRefused, setIsRefused] = useState(false);

  function handleToggle(weekday: Weekday): void {
    const nextWeekdays = toggleWeekday(weekdays, weekday);
    setIsRefused(nextWeekdays === null);
    if (nextWeekdays) onChange(nextWeekdays);
  }

  return (
    <Section
      label={t('project.workingWeekdays')}
      error={isRefused ? t('edit.errors.noWorkingWeekday') : undefined}
    >
      <View style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => {
          const isWorking = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'wide')}
              aria-checked={isWorking}
              onPress={() => handleToggle(weekday)}
              style={styles.target}
            >
              <View style={[styles.toggle, isWorking && styles.working]}>
                <Text
                  variant={isWorking ? 'control' : 'outline'}
                  color={isWorking ? 'actionForeground' : 'foregroundSubtle'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {formatWeekday(weekday, 'abbreviated')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -TARGET_PADDING },
  target: { flex: 1, paddingHorizontal: TARGET_PADDING },
  toggle: {
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.surface,
  },
  working: { borderColor: colors.progressFill, backgroundColor: colors.actionTint },
}));
