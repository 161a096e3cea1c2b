import { CONSENT_VERSIONS } from '@gadeuk/contracts/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LEGAL_DOCUMENT_ICONS, type LegalDocumentName } from '@/constants/legal';

function DocumentSection({ heading, clauses }: { heading: string; clauses: string[] }): ReactNode {
  return (
    <View className="mt-3 gap-2">
      <Text role="heading" size="heading" weight="bold">
        {heading}
      </Text>
      {clauses.map((clause) => (
        <View key={clause} className="flex-row gap-2.5">
          <Text aria-hidden weight="bold" color="brandStrong">
            •
          </Text>
          <Text selectable className="flex-1">
            {clause}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function LegalDocument({ name }: { name: LegalDocumentName }): ReactNode {
  const { t } = useTranslation();
  const sections = t(`legal.documents.${name}.sections`, { returnObjects: true });
  return (
    <>
      <View className="gap-2 rounded-card bg-tint p-4">
        <View className="flex-row items-center gap-2">
          <Icon name={LEGAL_DOCUMENT_ICONS[name]} size={20} />
          <Text role="heading" size="label" weight="bold" className="flex-1">
            {t('legal.summaryTitle')}
          </Text>
        </View>
        <Text>{t(`legal.documents.${name}.summary`)}</Text>
        <Text size="caption" color="textMuted">
          {t('legal.effectiveDate', { effectiveDate: CONSENT_VERSIONS[name] })}
        </Text>
      </View>
      {sections.map(({ title, clauses }, index) => (
        <DocumentSection
          key={title}
          heading={t('legal.sectionHeading', { sectionNumber: index + 1, title })}
          clauses={clauses}
        />
      ))}
    </>
  );
}
