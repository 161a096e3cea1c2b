import type { MembershipCard } from '@gadeuk/contracts/cards';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { IconCircle } from '@/components/ui/Icon';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { playHaptic } from '@/utils/haptics';
import { MembershipCardFace } from './MembershipCardFace';

/** The success state of Buy Card and Register Card. */
export function CardAdded({ card }: { card: MembershipCard }): ReactNode {
  const { t } = useTranslation();
  const title = t('membership.added.title', { tier: card.tier });

  useEffect(() => playHaptic('success'), []);
  useAnnouncement(title);

  return (
    <>
      <ScreenScrollView>
        <View className="grow justify-center gap-6">
          <View className="items-center gap-2">
            <Entrance initialScale={0.4}>
              <IconCircle name="checkmark" tone="success" />
            </Entrance>
            <Text role="heading" size="title" weight="bold" className="text-center">
              {title}
            </Text>
            {card.remainingBenefit > 0 && (
              <Text color="textMuted" className="px-4 text-center">
                {t('membership.added.message', { amount: card.discountPerLitre })}
              </Text>
            )}
          </View>
          <Entrance delayMs={120}>
            <MembershipCardFace card={card} />
          </Entrance>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            label={t('membership.added.viewCard')}
            onPress={() => router.replace(`/card/${card.id}`)}
            className="min-w-[48%] grow"
          />
          <Button
            label={t('common.done')}
            onPress={() => router.dismissTo('/membership')}
            className="min-w-[48%] grow"
          />
        </View>
      </ScreenFooter>
    </>
  );
}
