import type { WashVoucher } from '@gadeuk/contracts/car-wash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Barcode } from '@/components/barcode/Barcode';
import { Badge } from '@/components/ui/Badge';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useChangeEffect } from '@/hooks/useChangeEffect';
import { playHaptic } from '@/utils/haptics';
import { NearestWashRow } from './NearestWashRow';

const STATUS_TONES = { issued: 'brand', used: 'success', expired: 'neutral' } as const;

interface VoucherProps {
  voucher: WashVoucher;
}

export function VoucherStatusBadge({ status }: Pick<WashVoucher, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`carWash.voucher.statuses.${status}`)} />;
}

/** Signals a redemption that happens while the ticket is on screen. */
function useRedemptionFeedback(status: WashVoucher['status']): void {
  const { t } = useTranslation();
  useChangeEffect(status, () => {
    if (status !== 'used') return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(t('carWash.voucher.usedTitle'));
  });
}

function TicketHeader({ voucher }: VoucherProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3 bg-inverse px-4 py-3">
      <View className="flex-1">
        <Text size="label" weight="semibold" color="onInverse">
          {voucher.title}
        </Text>
        <Text size="caption" color="onInverseMuted">
          {voucher.status === 'issued'
            ? t('carWash.voucher.useBy', { time: voucher.validTo })
            : t('carWash.voucher.issuedAt', { time: voucher.issuedAt })}
        </Text>
      </View>
      <VoucherStatusBadge status={voucher.status} />
    </View>
  );
}

function VoucherOutcome({ voucher: { status, usedAt, stationName } }: VoucherProps): ReactNode {
  const { t } = useTranslation();
  const isUsed = status === 'used';
  return (
    <View className="items-center gap-1 px-4 py-6">
      <Entrance initialScale={0.4}>
        <IconCircle name={isUsed ? 'checkmark' : 'moon'} tone={STATUS_TONES[status]} />
      </Entrance>
      <Text size="heading" weight="bold" className="mt-2 text-center">
        {t(isUsed ? 'carWash.voucher.usedTitle' : 'carWash.voucher.expiredTitle')}
      </Text>
      <Text size="caption" color="textMuted" className="text-center">
        {isUsed
          ? t('carWash.voucher.usedMessage', { time: usedAt, stationName })
          : t('carWash.voucher.expiredMessage')}
      </Text>
    </View>
  );
}

export function VoucherTicket({ voucher }: VoucherProps): ReactNode {
  useRedemptionFeedback(voucher.status);
  return (
    <Entrance initialScale={0.97}>
      <View className={CARD_CLASS_NAME}>
        <TicketHeader voucher={voucher} />
        {voucher.status === 'issued' ? (
          <>
            <Barcode barcodeValue={voucher.code} printedNumber={voucher.code} />
            <NearestWashRow hasDivider />
          </>
        ) : (
          <VoucherOutcome voucher={voucher} />
        )}
      </View>
    </Entrance>
  );
}
