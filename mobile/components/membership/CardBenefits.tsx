import type { MembershipCard } from '@gadeuk/contracts/cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/AmountRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatWon } from '@/utils/format';
import type { CardStatus } from '@/utils/membership-cards';

interface CardBenefitsProps {
  card: MembershipCard;
  status: CardStatus;
}

export function CardBenefits({ card, status }: CardBenefitsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isActive = status === 'active';
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" weight="semibold">
          {t('membership.detail.benefits')}
        </Text>
        <Badge
          tone={isActive ? 'tint' : 'neutral'}
          label={t('membership.discountPerLitre', { amount: card.discountPerLitre })}
        />
      </View>
      <View className="py-1">
        <ProgressBar fraction={isActive ? card.remainingBenefit / card.totalBenefit : 0} />
      </View>
      <AmountRow
        label={t('membership.detail.total')}
        value={formatWon(card.totalBenefit, language)}
      />
      <AmountRow
        label={t('membership.detail.used')}
        value={formatWon(card.usedBenefit, language)}
      />
      <AmountRow
        isEmphasized
        label={t(status === 'expired' ? 'membership.detail.unused' : 'membership.detail.remaining')}
        value={formatWon(card.remainingBenefit, language)}
        valueColor={isActive ? 'success' : 'textMuted'}
      />
    </Card>
  );
}
