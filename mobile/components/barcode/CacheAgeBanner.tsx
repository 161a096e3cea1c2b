import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Note } from '@/components/ui/Note';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { selectConnectionStatus } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

const AGE_TEXT_KEYS = { cards: 'membership.asOf', washVouchers: 'carWash.asOf' } as const;
type EntryName = keyof typeof AGE_TEXT_KEYS;

function useCacheAgeText(entryName: EntryName): string | undefined {
  const { t } = useTranslation();
  const today = useSeoulDate();
  const time = useAppSelector((state) => state.offlineCache.receivedAt[entryName]);
  if (!time) return undefined;

  const day = getSeoulDate(new Date(time)) === today ? 'today' : 'earlier';
  return t(AGE_TEXT_KEYS[entryName], { age: t(`membership.cacheAge.${day}`, { time }) });
}

interface CacheAgeBannerProps {
  entryName: EntryName;
  /** False when the screen shows nothing from the entry, so its age would describe nothing. */
  showsAge: boolean;
  offlineTitle?: string;
  /** Says which of the screen's actions are disabled while offline. */
  disabledActionsText?: string;
}

/** The `ConnectionBanner` of a screen with cached barcodes. It adds the age of the cache. */
export function CacheAgeBanner({
  entryName,
  showsAge,
  offlineTitle,
  disabledActionsText,
}: CacheAgeBannerProps): ReactNode {
  const cacheAgeText = useCacheAgeText(entryName);
  const ageText = showsAge ? cacheAgeText : undefined;
  const isUnreachable = useAppSelector(selectConnectionStatus) === 'unreachable';
  const offlineMessage = [ageText, disabledActionsText].filter(Boolean).join(' ');
  return (
    <>
      <ConnectionBanner offlineTitle={offlineTitle} offlineMessage={offlineMessage || undefined} />
      {isUnreachable && ageText && <Note icon="time-outline" text={ageText} />}
    </>
  );
}
