import type { WashVoucher } from '@gadeuk/contracts/car-wash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CacheAgeBanner } from '@/components/barcode/CacheAgeBanner';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { isVoucherIssued } from '@/utils/car-wash';
import { CarWashIllustration } from './CarWashIllustration';
import { NearestWashRow } from './NearestWashRow';
import { VoucherTicket } from './VoucherTicket';

function CouponCountCard({ couponCount }: { couponCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={CARD_CLASS_NAME}>
      <View className="flex-row items-center gap-3 bg-inverse p-4">
        <View accessible className="flex-1 gap-1">
          <Text size="heading" weight="bold" color="onInverse">
            {t('carWash.intro.title', { count: couponCount })}
          </Text>
          <Text size="caption" color="onInverseMuted">
            {t('carWash.intro.message')}
          </Text>
        </View>
        <CarWashIllustration size={84} />
      </View>
      <NearestWashRow />
    </View>
  );
}

interface CarWashSummaryProps {
  currentVouchers: WashVoucher[];
  couponCount: number;
}

/** Everything above the coupon rows. */
export function CarWashSummary({ currentVouchers, couponCount }: CarWashSummaryProps): ReactNode {
  const { t } = useTranslation();
  const hasIssuedVoucher = currentVouchers.some(isVoucherIssued);
  return (
    <View className="gap-3 pb-3">
      <CacheAgeBanner
        entryName="washVouchers"
        showsAge={currentVouchers.length > 0}
        offlineTitle={hasIssuedVoucher ? t('carWash.offline.voucherTitle') : undefined}
        disabledActionsText={t('carWash.offline.disabledActions')}
      />
      {currentVouchers.map((voucher) => (
        <VoucherTicket key={voucher.id} voucher={voucher} />
      ))}
      {couponCount > 0 && currentVouchers.length === 0 && (
        <CouponCountCard couponCount={couponCount} />
      )}
      {couponCount > 0 && (
        <SectionHeader
          title={t('carWash.coupons.title')}
          trailing={
            <Text size="caption" color="textMuted">
              {t('carWash.coupons.order')}
            </Text>
          }
        />
      )}
    </View>
  );
}
