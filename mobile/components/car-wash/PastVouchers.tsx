import type { WashVoucher } from '@gadeuk/contracts/car-wash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VoucherStatusBadge } from './VoucherTicket';

export function PastVouchers({ vouchers }: { vouchers: WashVoucher[] }): ReactNode {
  const { t } = useTranslation();
  if (vouchers.length === 0) return null;
  return (
    <View className="gap-3 pt-4">
      <SectionHeader title={t('carWash.past.title')} />
      <CardList>
        {vouchers.map(({ id, title, status, issuedAt, stationName }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={
              status === 'used'
                ? t('carWash.past.used', { time: issuedAt, stationName })
                : t('carWash.past.expired', { time: issuedAt })
            }
            trailing={<VoucherStatusBadge status={status} />}
          />
        ))}
      </CardList>
    </View>
  );
}
