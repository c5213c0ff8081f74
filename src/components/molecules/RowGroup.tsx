import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { SPACING } from '@/assets/theme/layout';

import { Card } from '../atoms/Card';
import { Divider } from '../atoms/Divider';

interface Props {
  children: ReactNode;
  role?: 'list';
}

/** A card of rows with dividers between them. Each child renders one row. */
export function RowGroup({ children, role }: Props): ReactNode {
  return (
    <Card role={role} style={{ gap: 0, paddingVertical: SPACING.xs }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
