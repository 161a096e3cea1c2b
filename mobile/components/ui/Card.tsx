import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Logo } from './Logo';

/** For a `Touchable` that looks like a card. */
export const CARD_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-surface';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={clsx(CARD_CLASS_NAME, 'p-4', className)} {...props} />;
}

function Divider(): ReactNode {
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

/** A row of a virtualised list whose rows together look like one `CardList`. */
export function CardListItem({
  isFirst,
  isLast,
  className,
  ...props
}: ViewProps & { isFirst: boolean; isLast: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
        className,
      )}
      {...props}
    />
  );
}

/** The dark card at the top of a page, with the logo as a watermark. */
export function HeroCard({ className, children, ...props }: ViewProps): ReactNode {
  return (
    <View className={clsx('overflow-hidden rounded-card bg-inverse p-5', className)} {...props}>
      <View className="absolute -right-5 top-3 opacity-70">
        <Logo size={148} dropColor="inverseTrack" gaugeColor="inverse" />
      </View>
      {children}
    </View>
  );
}
