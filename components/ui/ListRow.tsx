import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { LabeledAction } from '@/types/overlay.types';
import { joinDetails } from '@/utils/joinDetails';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { createRowStyles } from './rowStyles';
import { RowText } from './RowText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly value?: string;
  readonly icon?: IconName;
  /** `plain` draws the icon without a tinted square. */
  readonly iconTone?: Tone | 'plain';
  readonly leading?: ReactNode;
  /** May hold controls only in a row without `onPress`. */
  readonly trailing?: ReactNode;
  /** What a screen reader speaks for `trailing` in a row with `onPress`. */
  readonly trailingLabel?: string;
  readonly onPress?: () => void;
  readonly remove?: LabeledAction;
  /** Defaults to true for a row with `onPress` and without `remove`. */
  readonly hasChevron?: boolean;
  readonly isDisabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, trailingLabel, onPress, remove, isDisabled } = props;
  const rowStyles = useThemedStyles(createRowStyles);
  const contentStyle = [rowStyles.row, styles.content, remove && styles.contentBeforeRemove];
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          label={title}
          aria-valuetext={[subtitle, value, trailingLabel].filter(Boolean).join(', ')}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
          pressedStyle={remove ? undefined : rowStyles.pressed}
        >
          <ListRowContent {...props} />
        </Touchable>
      ) : (
        <View style={contentStyle}>
          <ListRowContent {...props} />
        </View>
      )}
      {remove && <IconButton icon="close" iconSize={18} color="foregroundSubtle" {...remove} />}
    </View>
  );
}

function ListRowContent(props: ListRowProps): ReactNode {
  const { title, subtitle, value, icon, iconTone = 'action', leading, trailing } = props;
  const { hasLargeText } = useWindowClass();
  const hasChevron = props.hasChevron ?? (props.onPress !== undefined && !props.remove);
  return (
    <>
      {leading}
      {icon && iconTone === 'plain' && <Icon name={icon} color="foregroundSubtle" />}
      {icon && iconTone !== 'plain' && (
        <View style={styles.tile}>
          <IconTile icon={icon} tone={iconTone} />
        </View>
      )}
      <RowText title={title} subtitle={hasLargeText ? joinDetails([value, subtitle]) : subtitle} />
      {value && !hasLargeText ? (
        <Text variant="secondary" color="foregroundSubtle" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="foregroundDisabled" />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  contentBeforeRemove: { paddingRight: SPACING.xs },
  tile: { paddingVertical: 6 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
