import type { ReactNode } from 'react';

import { type Option, OptionRow } from '@/components/overlay/OptionRow';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';

interface ImportQuestionProps<Value> {
  readonly question: string;
  readonly options: readonly Option<Value>[];
  readonly onSelect: (value: Value) => void;
}

/** A choice that the user must make before the source can be imported. */
export function ImportQuestion<Value>({
  question,
  options,
  onSelect,
}: ImportQuestionProps<Value>): ReactNode {
  return (
    <>
      <Banner tone="warning" isRounded message={question} />
      <RowGroup role="radiogroup" aria-label={question}>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            option={{ ...option, icon: 'radio-button-unchecked' }}
            isSelected={false}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </RowGroup>
    </>
  );
}
