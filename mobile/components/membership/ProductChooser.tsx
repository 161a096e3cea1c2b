import type { CardProduct } from '@gadeuk/contracts/cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useLanguage } from '@/hooks/useLanguage';
import { formatWon } from '@/utils/format';
import { getTierPalette } from '@/utils/membership-cards';
import { CardFace, CardFaceSkeleton } from './CardFace';
import { ProductOption } from './ProductOption';

function ProductFace({ product }: { product: CardProduct }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <CardFace
      palette={getTierPalette(product.tier)}
      tier={product.tier}
      caption={t('membership.buy.benefitLimit')}
      figure={formatWon(product.totalBenefit, language)}
      leftDetail={t('membership.discountPerLitre', { amount: product.discountPerLitre })}
      rightDetail={t('membership.buy.validity', { count: product.validityMonths })}
    />
  );
}

function ProductBenefits({ product }: { product: CardProduct }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardList>
      <ListRow
        leading={<IconCircle name="water" diameter={40} />}
        title={t('membership.buy.discountTitle', { amount: product.discountPerLitre })}
        subtitle={t('membership.buy.discountMessage', { amount: product.totalBenefit })}
      />
      {product.washCouponCount > 0 && (
        <ListRow
          leading={<IconCircle name="sparkles" diameter={40} />}
          title={t('membership.buy.washTitle', { count: product.washCouponCount })}
          subtitle={t('membership.buy.washMessage')}
        />
      )}
      <ListRow
        leading={<IconCircle name="calendar-clear" diameter={40} />}
        title={t('membership.buy.validityTitle', { count: product.validityMonths })}
        subtitle={t('membership.buy.validityMessage')}
      />
    </CardList>
  );
}

interface ProductChooserProps {
  products: CardProduct[];
  selectedProduct: CardProduct;
  disabled: boolean;
  onSelect: (productId: string) => void;
}

export function ProductChooser({
  products,
  selectedProduct,
  disabled,
  onSelect,
}: ProductChooserProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Entrance key={selectedProduct.id} initialScale={0.97}>
        <ProductFace product={selectedProduct} />
      </Entrance>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {products.map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            isSelected={product.id === selectedProduct.id}
            disabled={disabled}
            onSelect={onSelect}
          />
        ))}
      </View>
      <SectionHeader title={t('membership.buy.included', { tier: selectedProduct.tier })} />
      <ProductBenefits product={selectedProduct} />
    </>
  );
}

export function ProductChooserSkeleton(): ReactNode {
  return (
    <Skeleton>
      <CardFaceSkeleton />
      <View className="h-[104px] flex-row gap-2">
        <SkeletonBlock className="flex-1 rounded-2xl" />
        <SkeletonBlock className="flex-1 rounded-2xl" />
        <SkeletonBlock className="flex-1 rounded-2xl" />
      </View>
      <SkeletonBlock className="my-1 h-5 w-1/2 rounded-full" />
      <SkeletonBlock className="h-48 rounded-card" />
    </Skeleton>
  );
}
