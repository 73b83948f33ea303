import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { addMonths, getMonthStart, WEEKS_PER_MONTH_GRID } from '@/core/calendar/monthGrid';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { DateRange, EpochDay } from '@/types/project.types';
import type { WorkCalendar } from '@/types/schedule.types';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MonthDays, WEEKDAY_HEADER_HEIGHT } from './MonthDays';
import { MonthPicker } from './MonthPicker';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface MonthGridProps {
  readonly selection: DateRange | null;
  readonly onSelectDay: (day: EpochDay) => void;
  /** Shades the non-working days, which stay selectable. */
  readonly calendar?: WorkCalendar;
  /** The month to open at without a selection. Defaults to today. */
  readonly initialDay?: EpochDay;
}

export function MonthGrid({
  selection,
  onSelectDay,
  calendar,
  initialDay,
}: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatter();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(
    getMonthStart(selection?.start ?? initialDay ?? today),
  );
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  function selectMonth(selectedMonthStart: EpochDay): void {
    setMonthStart(selectedMonthStart);
    setIsPickingMonth(false);
  }

  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          label={formatMonthYear(monthStart)}
          aria-expanded={isPickingMonth}
          onPress={() => setIsPickingMonth(!isPickingMonth)}
          style={styles.title}
        >
          <Text variant="button" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatMonthYear(monthStart)}
          </Text>
          <Icon name={isPickingMonth ? 'expand-less' : 'expand-more'} color="actionForeground" />
        </Touchable>
        <IconButton
          icon="chevron-left"
          label={t('ui.date.previousMonth')}
          onPress={() => selectMonth(addMonths(monthStart, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('ui.date.nextMonth')}
          onPress={() => selectMonth(addMonths(monthStart, 1))}
        />
      </View>
      <View style={styles.body}>
        {isPickingMonth ? (
          <MonthPicker
            monthStart={monthStart}
            onChangeYear={setMonthStart}
            onSelect={selectMonth}
          />
        ) : (
          <MonthDays
            monthStart={monthStart}
            selection={selection}
            calendar={calendar}
            onSelectDay={onSelectDay}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 14 },
  // A constant height keeps the arrows under the finger from one month to the next.
  body: {
    minHeight: WEEKDAY_HEADER_HEIGHT + WEEKS_PER_MONTH_GRID * SIZES.touchTarget,
    marginBottom: SPACING.xs,
  },
});
