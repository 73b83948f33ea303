import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING, type ColorName } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import type { EpochDay } from '@/types/project.types';

interface EndDateChangeProps {
  readonly currentEnd: EpochDay;
  readonly newEnd: EpochDay;
}

function getChangeColor({ currentEnd, newEnd }: EndDateChangeProps): ColorName {
  if (newEnd === currentEnd) return 'foreground';
  return newEnd > currentEnd ? 'statusWarning' : 'statusSuccess';
}

/** Previews the effect of an edit on the end of the project. */
export function EndDateChange(props: EndDateChangeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isPadded style={styles.card}>
      <LabeledDate
        label={t('editor.planning.currentEnd')}
        day={props.currentEnd}
        color="foreground"
      />
      <Icon name="arrow-forward" size={20} color="foregroundDisabled" />
      <LabeledDate
        label={t('editor.planning.newEnd')}
        day={props.newEnd}
        color={getChangeColor(props)}
      />
    </Card>
  );
}

interface LabeledDateProps {
  readonly label: string;
  readonly day: EpochDay;
  readonly color: ColorName;
}

function LabeledDate({ label, day, color }: LabeledDateProps): ReactNode {
  const { formatDate } = useFormatter(useProjectSelector((state) => state.project.dateFormat));
  return (
    <View accessible style={styles.date}>
      <Text variant="caption" color="foregroundSubtle" isCentered>
        {label}
      </Text>
      <Text variant="headerTitle" color={color} isCentered>
        {formatDate(day)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  date: { flex: 1, gap: 2 },
});
