import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
