import { CONSENT_VERSIONS } from '@gadeuk/contracts/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ATTRIBUTIONS, LEGAL_DOCUMENT_ICONS, LEGAL_DOCUMENT_NAMES } from '@/constants/legal';

export function LegalIndexScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('legal.title')} />
      <ScreenScrollView>
        <CardList>
          {LEGAL_DOCUMENT_NAMES.map((name) => (
            <ListRow
              key={name}
              leading={<IconCircle name={LEGAL_DOCUMENT_ICONS[name]} diameter={40} />}
              title={t(`legal.documents.${name}.title`)}
              subtitle={t('legal.effectiveDate', { effectiveDate: CONSENT_VERSIONS[name] })}
              onPress={() => router.navigate(`/legal/${name}`)}
            />
          ))}
        </CardList>
        <SectionHeader title={t('legal.attributionsTitle')} />
        <CardList>
          {ATTRIBUTIONS.map(({ subject, name, licence, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={`${t(`legal.attributions.${subject}`)} · ${licence}`}
              onPress={() => router.navigate(url)}
            />
          ))}
        </CardList>
        <Note icon="information-circle-outline" text={t('legal.adaptationNote')} />
      </ScreenScrollView>
    </Screen>
  );
}
