import type { WashCoupon, WashVoucher } from '@gadeuk/contracts/car-wash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MessageSheet } from '@/components/ui/MessageSheet';
import { ScreenFooter } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getApiError, getErrorMessageKey } from '@/store/api-error';
import { carWashApi } from '@/store/endpoints/car-wash';
import { buildVoucherIdempotencyKey, isVoucherIssued } from '@/utils/car-wash';
import { playHaptic } from '@/utils/haptics';

function IssueErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const hasNoCoupon = getApiError(error).code === 'no_wash_coupon';
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('carWash.issueFailed')}
      message={t(hasNoCoupon ? 'carWash.noCouponLeft' : getErrorMessageKey(error))}
    />
  );
}

interface IssueVoucherFooterProps {
  /** Undefined until the coupons have loaded. */
  nextCoupon: WashCoupon | undefined;
  vouchers: WashVoucher[];
  today: string;
  onIssued: () => void;
}

export function IssueVoucherFooter({
  nextCoupon,
  vouchers,
  today,
  onIssued,
}: IssueVoucherFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [issueVoucher, { error, isLoading, originalArgs }] =
    carWashApi.useIssueWashVoucherMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasIssuedVoucher = vouchers.some(isVoucherIssued);
  const idempotencyKey = buildVoucherIdempotencyKey(vouchers, today);
  // The key has changed when only the response was lost and a refresh has found the voucher.
  const hasFailed = error !== undefined && originalArgs?.idempotencyKey === idempotencyKey;

  async function handleIssue(): Promise<void> {
    setIsConfirming(false);
    const { data: voucher } = await issueVoucher({ idempotencyKey });
    playHaptic(voucher ? 'success' : 'error');
    if (voucher) onIssued();
  }

  return (
    <ScreenFooter>
      {hasFailed && <IssueErrorBanner error={error} />}
      <Button
        variant={hasIssuedVoucher ? 'secondary' : 'primary'}
        label={t('carWash.issue')}
        disabled={!isOnline || !nextCoupon}
        isLoading={isLoading}
        onPress={hasIssuedVoucher ? () => setIsConfirming(true) : handleIssue}
      />
      <MessageSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="ticket"
        title={t('carWash.secondVoucher.title')}
        message={t('carWash.secondVoucher.message', { title: nextCoupon?.title })}
        primaryAction={{
          label: t('carWash.secondVoucher.confirm'),
          disabled: !isOnline,
          onPress: handleIssue,
        }}
        secondaryAction={{
          label: t('carWash.secondVoucher.cancel'),
          onPress: () => setIsConfirming(false),
        }}
      />
    </ScreenFooter>
  );
}
