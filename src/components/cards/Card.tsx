import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStyles } from './Card.styles';

interface CardProps extends ViewProps {
  /** Raised above a map or a header. */
  isFloating?: boolean;
  isPadded?: boolean;
}

export function Card({
  isFloating = false,
  isPadded = false,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        isFloating ? styles.floating : styles.resting,
        isPadded && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** `isInset` aligns the line with the text of a `CardRow`. */
export function Separator({ isInset = false }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  const insetStyle = useHasLargeText() ? styles.gutterInset : styles.tileInset;
  return <View style={[styles.separator, isInset && insetStyle]} />;
}

/** A card with a separator between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator isInset />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
