import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface RowGroupProps {
  /** Ignored with large text, where rows omit their icons. */
  dividerInset?: number;
  children: ReactNode;
}

/** A card with a divider between its children. */
export function RowGroup({ dividerInset = SPACE.lg, children }: RowGroupProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider leftInset={isLargeText ? 0 : dividerInset} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
});
