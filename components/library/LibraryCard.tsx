import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';

import { THUMBNAIL_ASPECT_RATIO } from './ChartBackdrop';

interface LibraryCardProps {
  readonly title: string;
  /** What a screen reader speaks after the title. */
  readonly summary: string;
  readonly width: number;
  readonly preview: ReactNode;
  readonly onPress: () => void;
  readonly onShowActions: () => void;
  readonly children: ReactNode;
}

/** The frame of readable and unreadable project cards. */
export function LibraryCard(props: LibraryCardProps): ReactNode {
  const { title, summary, width, preview, onPress, onShowActions, children } = props;
  const { t } = useTranslation();
  return (
    <Card style={{ width }}>
      <Touchable
        testID="library-card"
        label={title}
        aria-valuetext={summary}
        onPress={onPress}
        onLongPress={onShowActions}
        style={styles.target}
      >
        {preview}
        <Divider />
        <View style={styles.details}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {children}
        </View>
      </Touchable>
      <IconButton
        icon="more-vert"
        iconSize={20}
        color="foregroundSubtle"
        label={t('common.moreActions', { name: title })}
        onPress={onShowActions}
        style={[styles.menuButton, { top: width / THUMBNAIL_ASPECT_RATIO }]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  details: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  title: { marginRight: SPACING.md },
  menuButton: {
    position: 'absolute',
    right: 0,
    marginTop: -2,
    alignItems: 'flex-end',
    paddingRight: SPACING.xs,
  },
});
