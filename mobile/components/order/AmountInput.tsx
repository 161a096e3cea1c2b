import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { TEXT_SIZES } from '@/constants/theme';
import { useFittedTextSize } from '@/hooks/useFittedTextSize';
import { groupThousands, normalizeAmountText } from '@/utils/amount-input';
import type { AmountUnit } from '@/utils/order-form';

const CHARACTER_WIDTH_IN_EM = 0.68;
/** The card's padding and the two stepper buttons. */
const RESERVED_WIDTH = 124;

interface AmountInputProps {
  unit: AmountUnit;
  amountText: string;
  isInvalid: boolean;
  onChange: (amountText: string) => void;
}

export function AmountInput({
  unit,
  amountText,
  isInvalid,
  onChange,
}: AmountInputProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const value = unit === 'won' ? groupThousands(amountText) : amountText;
  const textSize = useFittedTextSize({
    maxFontSize: TEXT_SIZES.amount.fontSize,
    widthInEm: (value.length + 1) * CHARACTER_WIDTH_IN_EM,
    reservedWidth: RESERVED_WIDTH,
  });
  const color = isInvalid ? 'danger' : 'text';
  const textProps = {
    'aria-hidden': true,
    allowFontScaling: false,
    weight: 'bold',
    color,
    style: textSize,
  } as const;

  return (
    <View
      className={clsx(
        'flex-row items-center border-b-2',
        isFocused ? 'border-brand' : 'border-border',
      )}
    >
      <Text {...textProps}>{t(`order.amount.prefixes.${unit}`)}</Text>
      <View className="z-10 min-h-11 justify-center">
        {/* An invisible copy gives the input its width, so that the unit stays beside the digits. */}
        <Text {...textProps} className="opacity-0">
          {value || '0'}
        </Text>
        <View className="absolute -left-2 -right-2 bottom-0 top-0">
          <TextInput
            aria-label={t(`order.amount.labels.${unit}`)}
            value={value}
            placeholder="0"
            onChangeText={(text) => onChange(normalizeAmountText(text, unit))}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            inputMode={unit === 'won' ? 'numeric' : 'decimal'}
            selectTextOnFocus
            allowFontScaling={false}
            weight="bold"
            color={color}
            className="h-full w-full p-0"
            style={{ fontSize: textSize.fontSize, textAlign: 'center' }}
          />
        </View>
      </View>
      <Text {...textProps}>{t(`order.amount.suffixes.${unit}`)}</Text>
    </View>
  );
}
