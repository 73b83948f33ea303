import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CaptionedIconButton } from '@/components/ui/CaptionedIconButton';
import { OPACITY } from '@/constants/theme';
import { useProjectSelector } from '@/hooks/useProjectSelector';

import { isBlockedBySort } from './selectors';
import { COMMANDS, type CommandId } from './registry';
import { useCommand } from './useCommand';

interface CommandToolButtonProps {
  readonly commandId: CommandId;
  readonly style?: StyleProp<ViewStyle>;
}

/** A command that the sort blocks looks disabled but stays pressable, to give the reason. */
export function CommandToolButton({ commandId, style }: CommandToolButtonProps): ReactNode {
  const controlProps = useCommand(commandId);
  const isBlocked = useProjectSelector((state) => isBlockedBySort(COMMANDS[commandId], state));
  return <CaptionedIconButton {...controlProps} style={[style, isBlocked && styles.blocked]} />;
}

const styles = StyleSheet.create({ blocked: { opacity: OPACITY.disabled } });
