import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';

interface CardSegmentProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
}

/** One row of a card, for a virtualized list, whose rows have no common parent view. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return <Card style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>{children}</Card>;
}

const styles = StyleSheet.create({
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
