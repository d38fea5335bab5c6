import {clsx} from 'clsx';
import {Children, isValidElement, type PropsWithChildren} from 'react';
import {View} from 'react-native';

type RowGroupItemProps = PropsWithChildren<{isFirst: boolean; isLast: boolean}>;

/** One row's part of a card. A virtualized list uses it directly. */
export function RowGroupItem({isFirst, isLast, children}: RowGroupItemProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}>
      {children}
    </View>
  );
}

/** A card with a hairline between its children. */
export function RowGroup({children}: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
