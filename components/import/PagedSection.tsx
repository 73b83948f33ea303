import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_PAGE = 50;

interface PagedSectionProps {
  readonly label: string;
  readonly rowCount: number;
  readonly renderRow: (rowIndex: number) => ReactNode;
}

/** A card that mounts its first rows and adds more on request. Renders nothing without rows. */
export function PagedSection({ label, rowCount, renderRow }: PagedSectionProps): ReactNode {
  const { t } = useTranslation();
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  if (rowCount === 0) return null;
  return (
    <Section label={label}>
      <RowGroup>
        {Array.from({ length: Math.min(rowCount, maxRowCount) }, (_, rowIndex) => (
          <Fragment key={rowIndex}>{renderRow(rowIndex)}</Fragment>
        ))}
        {rowCount > maxRowCount && (
          <ActionRow
            icon="expand-more"
            label={t('importing.showMore', { count: rowCount - maxRowCount })}
            onPress={() => setMaxRowCount(maxRowCount + ROWS_PER_PAGE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
