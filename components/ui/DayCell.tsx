import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { toCivilDate } from '@/core/calendar/epochDay';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { DateRange, EpochDay } from '@/types/project.types';
import { joinDetails } from '@/utils/joinDetails';

import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const CELL_PADDING = 2;

interface DayCellProps {
  readonly day: EpochDay;
  readonly label: string;
  readonly selection: DateRange | null;
  readonly isToday: boolean;
  readonly isNonWorking: boolean;
  readonly onSelect: (day: EpochDay) => void;
}

export function DayCell({
  day,
  label,
  selection,
  isToday,
  isNonWorking,
  onSelect,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isSelected = selection !== null && day >= selection.start && day <= selection.end;
  const isRangeStart = day === selection?.start;
  const isRangeEnd = day === selection?.end;
  const isEndpoint = isRangeStart || isRangeEnd;
  const restingColor = isNonWorking ? 'foregroundSubtle' : 'foreground';
  return (
    <Touchable
      label={label}
      accessibilityHint={joinDetails([
        isToday && t('ui.date.today'),
        isNonWorking && t('ui.date.nonWorking'),
      ])}
      aria-selected={isSelected}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      {isSelected && (
        <View
          style={[styles.band, isRangeStart && styles.bandStart, isRangeEnd && styles.bandEnd]}
        />
      )}
      <View
        style={[
          styles.tile,
          isNonWorking && !isSelected && styles.nonWorking,
          isToday && styles.today,
          isEndpoint && styles.endpoint,
        ]}
      >
        <Text
          variant={isNonWorking && !isEndpoint ? 'body' : 'bodyStrong'}
          color={isEndpoint ? 'onAction' : restingColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {toCivilDate(day).day}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  cell: { padding: CELL_PADDING },
  band: {
    position: 'absolute',
    top: CELL_PADDING,
    bottom: CELL_PADDING,
    left: 0,
    right: 0,
    backgroundColor: colors.actionTint,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  tile: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
  nonWorking: { backgroundColor: colors.surfaceMuted },
  today: { borderWidth: 1.5, borderColor: colors.progressFill },
  endpoint: { backgroundColor: colors.action },
}));
