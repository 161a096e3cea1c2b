import type { SupportInfo } from '@gadeuk/contracts/support';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { SupportStatus } from '@/hooks/useSupportInfo';
import { SupportStatusBadge } from './SupportStatusBadge';

interface SupportContactsProps {
  info: SupportInfo;
  status: SupportStatus | undefined;
}

function SupportHoursCard({ info, status }: SupportContactsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-card bg-inverse p-5">
      <View className="mb-2 flex-row flex-wrap items-start justify-between gap-2">
        <IconCircle name="headset" tone="brand" diameter={44} />
        {status && <SupportStatusBadge status={status} />}
      </View>
      <Text size="title" weight="bold" color="onInverse">
        {t('more.support.heading')}
      </Text>
      <Text color="onInverse">{t('more.support.hours', info.hours)}</Text>
      <Text size="caption" color="onInverseMuted">
        {t('more.support.holidays')}
      </Text>
      {status?.isOpen === false && (
        <Text size="caption" weight="semibold" color="brand" className="mt-1">
          {t('more.support.reopening', { time: status.nextChangeAt })}
        </Text>
      )}
    </View>
  );
}

export function SupportContacts({ info, status }: SupportContactsProps): ReactNode {
  const { t } = useTranslation();
  const [failedContact, setFailedContact] = useState<string>();

  function openContact(scheme: 'tel' | 'mailto', contact: string): void {
    setFailedContact(undefined);
    Linking.openURL(`${scheme}:${contact.replaceAll(' ', '')}`).catch(() =>
      setFailedContact(contact),
    );
  }

  return (
    <>
      <SupportHoursCard info={info} status={status} />
      <CardList>
        <ListRow
          leading={<IconCircle name="call" diameter={40} />}
          title={t('more.support.call')}
          subtitle={info.phone}
          onPress={() => openContact('tel', info.phone)}
        />
        <ListRow
          leading={<IconCircle name="mail" diameter={40} />}
          title={t('more.support.email')}
          subtitle={info.email}
          onPress={() => openContact('mailto', info.email)}
        />
      </CardList>
      {failedContact !== undefined && (
        <FieldError message={t('more.support.linkFailed', { contact: failedContact })} />
      )}
    </>
  );
}
