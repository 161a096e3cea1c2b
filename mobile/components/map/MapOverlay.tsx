import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

/** Lays out controls above the map. Touches between them reach the map. */
export function MapOverlay({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.overlay, style]} {...props} />;
}

/** Separates a control from the map with a shadow. `className` gives the control's radius. */
export function Elevated({
  className,
  children,
}: Pick<ViewProps, 'className' | 'children'>): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={className} style={{ boxShadow: `0 2px 8px ${colors.shadow}` }}>
      {children}
    </View>
  );
}
