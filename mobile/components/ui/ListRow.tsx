import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
}

function RowContent({ title, subtitle, icon, leading, disabled }: RowContentProps): ReactNode {
  const color = disabled ? 'textMuted' : 'text';
  return (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View className="shrink grow">
        <Text weight={subtitle === undefined ? 'regular' : 'semibold'} color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  trailing?: ReactNode;
  /** Without it, and unless `disabled`, the row is not a control. */
  onPress?: () => void;
}

/** A row of a `CardList`. */
export function ListRow({ value, trailing, onPress, ...contentProps }: ListRowProps): ReactNode {
  const content = (
    <>
      <RowContent {...contentProps} />
      {value !== undefined && (
        <Text size="caption" color="textMuted" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {Boolean(trailing) && <View className="max-w-[50%]">{trailing}</View>}
      {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  if (!onPress && !contentProps.disabled) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      disabled={contentProps.disabled}
      onPress={() => onPress?.()}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  ...contentProps
}: RowContentProps & { isSelected: boolean; onPress: () => void }): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={contentProps.disabled}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...contentProps} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'text' : 'textMuted'}
      />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...contentProps
}: RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={ROW_CLASS_NAME}>
      <RowContent {...contentProps} />
      <Switch
        // The native `Switch` ignores `aria-label`.
        accessibilityLabel={contentProps.title}
        value={isOn}
        disabled={contentProps.disabled}
        onValueChange={onChange}
        trackColor={{ true: colors.brandStrong, false: colors.controlBorder }}
        ios_backgroundColor={colors.controlBorder}
        thumbColor={colors.onInverse}
      />
    </View>
  );
}
