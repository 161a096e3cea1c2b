import { type Quote, sumDiscountLines } from '@gadeuk/contracts/orders';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import type { OrderQuote } from '@/hooks/useOrderQuote';
import type { OrderStation } from '@/hooks/useOrderStation';
import type { OrderForm } from '@/utils/order-form';
import { isStationError } from '@/utils/order-station';
import { DiscountLines } from './DiscountLines';
import { DiscountCardPlaceholder } from './FuelOrderSkeleton';
import { PointsRow } from './PointsRow';
import { RetryBanner } from './RetryBanner';
import { UnusedCoupons } from './UnusedCoupons';

function DiscountCard({ form, quote }: { form: OrderForm; quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const lines = quote.discountLines;
  const amount = sumDiscountLines(lines);
  const totalKey = form.amountMode === 'fullTank' ? 'maxTotal' : 'total';
  return (
    <View className={clsx(CARD_CLASS_NAME, 'gap-1 px-4 py-3')}>
      <View className="flex-row items-center gap-2">
        <Text
          role="heading"
          weight="semibold"
          color={amount > 0 ? 'text' : 'textMuted'}
          className="flex-1"
        >
          {t(amount > 0 ? 'order.discounts.title' : 'order.discounts.noneTitle')}
        </Text>
        {amount > 0 && (
          <Badge tone="success" label={t(`order.discounts.${totalKey}`, { amount })} />
        )}
      </View>
      <DiscountLines
        lines={lines.filter(({ source }) => ['membership', 'coupon'].includes(source))}
      />
      {quote.pointBalance > 0 && <PointsRow form={form} quote={quote} />}
      <DiscountLines lines={lines.filter(({ source }) => source === 'memberOnly')} />
      {quote.unusedCoupons.length > 0 && <UnusedCoupons coupons={quote.unusedCoupons} />}
    </View>
  );
}

function VerificationPrompt({ station }: { station: OrderStation | undefined }): ReactNode {
  const { t } = useTranslation();
  const user = useCachedQuery('user').data;
  if (user?.memberLevel !== 'basic' || !station?.memberDiscountPerLitre) return null;
  return (
    <Banner
      tone="success"
      icon="pricetag"
      title={t('order.discounts.verifyPrompt', { value: station.memberDiscountPerLitre })}
      action={{
        label: t('order.discounts.verifyAction'),
        onPress: () => router.navigate('/verify'),
      }}
    />
  );
}

interface DiscountSectionProps {
  form: OrderForm;
  station: OrderStation | undefined;
  orderQuote: OrderQuote;
}

export function DiscountSection({ form, station, orderQuote }: DiscountSectionProps): ReactNode {
  const { t } = useTranslation();
  const { quote, error, isAmountInvalid, isUpdating, refetch } = orderQuote;
  if (!form.fuelType) return null;
  if (error && isStationError(error)) return null;
  if (error && !isAmountInvalid)
    return <RetryBanner title={t('order.discounts.errorTitle')} onRetry={refetch} />;
  if (!quote) {
    return (
      isUpdating && (
        <Skeleton>
          <DiscountCardPlaceholder />
        </Skeleton>
      )
    );
  }
  return (
    <>
      <View aria-busy={isUpdating} style={{ opacity: isUpdating || isAmountInvalid ? 0.5 : 1 }}>
        <DiscountCard form={form} quote={quote} />
      </View>
      <VerificationPrompt station={station} />
    </>
  );
}
