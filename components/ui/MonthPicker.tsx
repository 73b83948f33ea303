import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { toCivilDate, toEpochDay } from '@/core/calendar/epochDay';
import { MONTHS_PER_YEAR } from '@/core/calendar/monthGrid';
import { LIMITS } from '@/core/limits';
import { useFormatter } from '@/hooks/useFormatter';
import type { EpochDay } from '@/types/project.types';

import { Chip } from './Chip';
import { Divider } from './Divider';
import { StepperRow } from './StepperRow';

interface MonthPickerProps {
  readonly monthStart: EpochDay;
  /** Receives the first day of the same month in the new year. */
  readonly onChangeYear: (monthStart: EpochDay) => void;
  readonly onSelect: (monthStart: EpochDay) => void;
}

export function MonthPicker({ monthStart, onChangeYear, onSelect }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMonth } = useFormatter();
  const { year, month } = toCivilDate(monthStart);
  const monthStarts = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    toEpochDay(year, index + 1, 1),
  );
  return (
    <>
      <Divider />
      <StepperRow
        label={t('ui.date.year')}
        value={year}
        min={LIMITS.minYear}
        max={LIMITS.maxYear}
        onChange={(nextYear) => onChangeYear(toEpochDay(nextYear, month, 1))}
      />
      <Divider />
      <View style={styles.months}>
        {monthStarts.map((day) => (
          <Chip
            key={day}
            role="radio"
            label={formatShortMonth(day)}
            isSelected={day === monthStart}
            onPress={() => onSelect(day)}
            style={styles.month}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  months: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    paddingHorizontal: 10,
  },
  month: { width: '33.3%', paddingHorizontal: SPACING.xs },
});
