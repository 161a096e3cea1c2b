import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends PressableProps {
  /** NativeWind drops a function style. */
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and pressed feedback. */
export function Touchable({ className, ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" className={clsx('active:opacity-70', className)} {...props} />;
}
