import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** For a `Touchable` that looks like a card. */
export const CARD_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-surface';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={clsx(CARD_CLASS_NAME, 'p-4', className)} {...props} />;
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card without padding, with a divider between its children. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className={CARD_CLASS_NAME}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
