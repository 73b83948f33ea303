import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { buildMonthGrid, listWeekdays } from '@/core/calendar/monthGrid';
import { isWorkingDay } from '@/core/calendar/workCalendar';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { DateRange, EpochDay } from '@/types/project.types';
import type { WorkCalendar } from '@/types/schedule.types';

import { DayCell } from './DayCell';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';

export const WEEKDAY_HEADER_HEIGHT = 28;

interface MonthDaysProps {
  readonly monthStart: EpochDay;
  readonly selection: DateRange | null;
  readonly calendar: WorkCalendar | undefined;
  readonly onSelectDay: (day: EpochDay) => void;
}

export function MonthDays({
  monthStart,
  selection,
  calendar,
  onSelectDay,
}: MonthDaysProps): ReactNode {
  // A screen reader speaks this format as a date, which it does not do for the numeric ones.
  const { formatDate, formatWeekday } = useFormatter('d MMM yyyy');
  const firstWeekday = useServices().localization.getFirstWeekday();
  const today = useToday();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdayHeader]}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="foregroundSubtle"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.column}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {buildMonthGrid(monthStart, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {day !== null && (
                <DayCell
                  day={day}
                  label={formatDate(day)}
                  selection={selection}
                  isToday={day === today}
                  isNonWorking={calendar !== undefined && !isWorkingDay(calendar, day)}
                  onSelect={onSelectDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 6 },
  week: { height: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  weekdayHeader: { height: WEEKDAY_HEADER_HEIGHT },
  column: { flex: 1 },
});
