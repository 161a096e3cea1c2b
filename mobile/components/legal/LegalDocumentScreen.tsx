import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { LEGAL_DOCUMENT_NAMES } from '@/constants/legal';
import { LegalDocument } from './LegalDocument';

export function LegalDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ document: string }>();
  const documentName = LEGAL_DOCUMENT_NAMES.find((name) => name === params.document);
  if (!documentName) return <NotFoundScreen />;
  return (
    <Screen>
      <Header title={t(`legal.documents.${documentName}.title`)} />
      <ScreenScrollView>
        <LegalDocument name={documentName} />
      </ScreenScrollView>
    </Screen>
  );
}
