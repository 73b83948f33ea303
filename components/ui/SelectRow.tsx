import type { ReactNode } from 'react';

import type { Option } from '@/components/overlay/OptionRow';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { useOverlay } from '@/hooks/useOverlay';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SelectRowProps<Value> {
  readonly label: string;
  readonly icon?: IconName;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens an `OptionSheet` to change it. */
export function SelectRow<Value>({
  label,
  icon,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  const { showSheet } = useOverlay();
  const selectedOption = options.find((option) => option.value === value);

  function showOptions(): void {
    showSheet(
      <OptionSheet title={label} options={options} selectedValue={value} onSelect={onChange} />,
    );
  }

  return <ListRow icon={icon} title={label} value={selectedOption?.label} onPress={showOptions} />;
}
