import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

/** A card of one or more rows, with a divider between its direct children. */
export function ListCard({ children, style, ...props }: CardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.card, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
