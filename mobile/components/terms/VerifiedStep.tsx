import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Entrance } from '@/components/ui/Entrance';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { navigateBack } from '@/utils/navigation';
import { MemberArtwork } from './MemberArtwork';

const MEMBER_BENEFITS = [
  { key: 'discount', icon: 'pricetag-outline' },
  { key: 'card', icon: 'card-outline' },
  { key: 'event', icon: 'gift-outline' },
] as const;

export function VerifiedStep({ name }: { name: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration={
            <Entrance initialScale={0.6}>
              <MemberArtwork />
            </Entrance>
          }
          title={t('auth.verified.title')}
          message={t('auth.verified.message', { name })}
        />
        <CardList>
          {MEMBER_BENEFITS.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconCircle name={icon} diameter={40} />}
              title={t(`auth.verified.${key}Title`)}
              subtitle={t(`auth.verified.${key}Message`)}
            />
          ))}
        </CardList>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('auth.verified.continue')} onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}
