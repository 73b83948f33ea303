import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useToday } from '@/hooks/useToday';
import type { EpochDay } from '@/types/project.types';
import type { WorkCalendar } from '@/types/schedule.types';

import { Sheet } from './Sheet';

interface DateSheetProps {
  readonly title: string;
  readonly value: EpochDay | null;
  readonly onSelect: (day: EpochDay) => void;
  readonly onClear?: () => void;
  readonly calendar?: WorkCalendar;
  readonly initialDay?: EpochDay;
}

/** Picks one date. A tap on a day selects it and closes the sheet. */
export function DateSheet({
  title,
  value,
  onSelect,
  onClear,
  calendar,
  initialDay,
}: DateSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const closeSheet = useCloseSheet();

  function selectDay(day: EpochDay): void {
    closeSheet();
    onSelect(day);
  }

  function clearValue(): void {
    closeSheet();
    onClear?.();
  }

  return (
    <Sheet title={title}>
      <MonthGrid
        selection={value === null ? null : { start: value, end: value }}
        calendar={calendar}
        initialDay={initialDay}
        onSelectDay={selectDay}
      />
      <View style={styles.actions}>
        {onClear && value !== null && (
          <Button
            variant="secondary"
            label={t('common.clear')}
            onPress={clearValue}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          label={t('ui.date.today')}
          onPress={() => selectDay(today)}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
