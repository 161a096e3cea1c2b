import type { CardProduct } from '@gadeuk/contracts/cards';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { formatWon } from '@/utils/format';
import { playHaptic } from '@/utils/haptics';
import { getTierPalette } from '@/utils/membership-cards';
import { CardBackground } from './CardBackground';

interface ProductOptionProps {
  product: CardProduct;
  isSelected: boolean;
  disabled: boolean;
  onSelect: (productId: string) => void;
}

export function ProductOption({
  product,
  isSelected,
  disabled,
  onSelect,
}: ProductOptionProps): ReactNode {
  const { t } = useTranslation();
  const price = formatWon(product.price, useLanguage());
  return (
    <Touchable
      role="radio"
      aria-label={`${t('membership.cardName', { tier: product.tier })}, ${price}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onSelect(product.id);
      }}
      className={clsx(
        'min-w-[30%] max-w-full grow items-center rounded-2xl border-2 px-1 py-3',
        isSelected ? 'border-selected bg-tint' : 'border-border bg-surface',
      )}
    >
      <View className="mb-2 h-7 w-11 overflow-hidden rounded-md">
        <CardBackground palette={getTierPalette(product.tier)} />
      </View>
      <Text weight="bold" className="text-center">
        {product.tier}
      </Text>
      <Text size="caption" color={isSelected ? 'text' : 'textMuted'}>
        {price}
      </Text>
    </Touchable>
  );
}
