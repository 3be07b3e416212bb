import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { sizes, spacing, useTheme } from '@/theme';

import { Card } from './Card';

interface DividerProps {
  /** The width of the rows' leading tile; the line starts after it. */
  leadingSize?: number;
}

export function Divider({ leadingSize = 0 }: DividerProps) {
  const { colors } = useTheme();
  const marginStart = leadingSize > 0 ? leadingSize + 2 * spacing.l : 0;
  return <View style={{ height: 1, marginStart, backgroundColor: colors.border }} />;
}

interface RowGroupProps extends DividerProps, ViewProps {
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ leadingSize = sizes.smallTile, children, ...props }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider leadingSize={leadingSize} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
