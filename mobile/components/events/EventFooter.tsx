import type { EventReward, MemberEvent } from '@gadeuk/contracts/events';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Note } from '@/components/ui/Note';
import { ScreenFooter } from '@/components/ui/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { eventsApi } from '@/store/endpoints/events';
import { useAppDispatch } from '@/store/hooks';
import { getJoinErrorMessage } from '@/utils/events';
import { playHaptic } from '@/utils/haptics';

function openReward({ type }: EventReward): void {
  if (type === 'washCoupon') router.dismissTo('/car-wash');
  else router.push(type === 'points' ? '/points' : '/coupons');
}

function JoinedFooter({ reward }: Pick<MemberEvent, 'reward'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFooter isRaised>
      <Entrance>
        <Banner tone="success" icon="checkmark-circle" title={t('events.joined')} />
      </Entrance>
      {reward && (
        <Button
          variant="secondary"
          label={t(`events.rewards.open.${reward.type}`)}
          onPress={() => openReward(reward)}
        />
      )}
    </ScreenFooter>
  );
}

function EndedFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFooter isRaised>
      <Banner tone="tint" icon="time-outline" title={t('events.ended')} />
      <Button
        variant="secondary"
        label={t('events.seeOthers')}
        onPress={() => router.dismissTo('/events')}
      />
    </ScreenFooter>
  );
}

function VerificationFooter(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScreenFooter isRaised>
      <Note icon="shield-checkmark-outline" text={t('events.fullMembersOnly')} />
      <Button
        label={t('events.verify')}
        disabled={!isOnline}
        onPress={() => router.push('/verify')}
      />
    </ScreenFooter>
  );
}

function JoinFooter({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [joinEvent, { error, isLoading }] = eventsApi.useJoinEventMutation();

  async function handleJoin(): Promise<void> {
    const { data: event } = await joinEvent(eventId);
    playHaptic(event ? 'success' : 'error');
    if (event) dispatch(eventsApi.util.updateQueryData('getEvent', eventId, () => event));
  }

  return (
    <ScreenFooter isRaised>
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('events.joinFailed')}
          message={getJoinErrorMessage(error, t)}
        />
      )}
      <Button
        label={t('events.join')}
        disabled={!isOnline}
        isLoading={isLoading}
        onPress={handleJoin}
      />
    </ScreenFooter>
  );
}

export function EventFooter({ event }: { event: MemberEvent }): ReactNode {
  const { data: user } = useCachedQuery('user');

  if (event.joinedByMe) return <JoinedFooter reward={event.reward} />;
  if (event.status === 'ended') return <EndedFooter />;
  if (!event.joinable) return null;
  if (event.reward && user?.memberLevel === 'basic') return <VerificationFooter />;
  return <JoinFooter eventId={event.id} />;
}
