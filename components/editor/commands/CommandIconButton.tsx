import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { ColorName, Tone } from '@/constants/theme';
import { useProjectSelector } from '@/hooks/useProjectSelector';

import { COMMANDS, type CommandId } from './registry';
import { useCommand } from './useCommand';

interface CommandIconButtonProps {
  readonly commandId: CommandId;
  readonly color?: ColorName;
  readonly selectedTone?: Tone;
}

export function CommandIconButton({
  commandId,
  color,
  selectedTone,
}: CommandIconButtonProps): ReactNode {
  const controlProps = useCommand(commandId);
  const isActive = useProjectSelector((state) => COMMANDS[commandId].isActive?.(state));
  return (
    <IconButton {...controlProps} color={color} isSelected={isActive} selectedTone={selectedTone} />
  );
}
