import type { MembershipCard } from '@gadeuk/contracts/cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_PALETTES } from '@/constants/benefit-artwork';
import { useLanguage } from '@/hooks/useLanguage';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { formatWon } from '@/utils/format';
import { getCardStatus, getTierPalette } from '@/utils/membership-cards';
import { CardFace } from './CardFace';

interface MembershipCardFaceProps {
  card: MembershipCard;
  onPress?: () => void;
}

export function MembershipCardFace({ card, onPress }: MembershipCardFaceProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const status = getCardStatus(card, useSeoulDate());
  const isExpired = status === 'expired';
  const { tier, expiry: date, remainingBenefit: amount } = card;
  const lastDigits = card.number.slice(-4);

  const label = isExpired
    ? t('membership.face.expiredLabel', { tier, lastDigits })
    : t('membership.face.label', { tier, lastDigits, amount, date });
  const face = (
    <CardFace
      palette={isExpired ? CARD_PALETTES.expired : getTierPalette(tier)}
      tier={tier}
      caption={t(`membership.face.captions.${status}`)}
      figure={isExpired ? t('membership.face.expired') : formatWon(amount, language)}
      leftDetail={`•••• ${lastDigits}`}
      rightDetail={t(isExpired ? 'membership.face.ended' : 'membership.face.until', { date })}
    />
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress}>
      {face}
    </Touchable>
  ) : (
    <View accessible aria-label={label}>
      {face}
    </View>
  );
}
