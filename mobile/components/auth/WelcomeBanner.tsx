import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { SignInAttempt } from '@/store/session';
import { startSignIn } from '@/store/sign-in';

const FAILURE_APPEARANCES = {
  cancelled: { tone: 'tint', icon: 'information-circle-outline' },
  timedOut: { tone: 'tint', icon: 'time-outline' },
  providerError: { tone: 'danger', icon: 'alert-circle' },
  providerUnavailable: { tone: 'danger', icon: 'alert-circle' },
  browserUnavailable: { tone: 'danger', icon: 'alert-circle' },
  serverUnreachable: { tone: 'inverse', icon: 'warning-outline' },
} as const;

const SESSION_END_APPEARANCES = {
  expired: { tone: 'tint', icon: 'time-outline' },
  deleted: { tone: 'success', icon: 'checkmark-circle-outline' },
} as const;

function SignInFailureBanner({ provider, status }: SignInAttempt): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (status === 'authorizing' || status === 'exchanging') return null;

  const retryAction = { label: t('common.retry'), onPress: () => dispatch(startSignIn(provider)) };
  return (
    <Banner
      {...FAILURE_APPEARANCES[status]}
      title={t(`auth.signInFailures.${status}.title`, {
        provider: t(`common.providers.${provider}`),
      })}
      message={t(`auth.signInFailures.${status}.message`)}
      action={status === 'serverUnreachable' ? retryAction : undefined}
    />
  );
}

/** Says why the user is not signed in. Renders nothing at a first launch or after a sign-out. */
export function WelcomeBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { signInAttempt, endReason } = useAppSelector((state) => state.session);

  if (!isOnline) return <ConnectionBanner offlineMessage={t('auth.welcome.offlineMessage')} />;
  if (signInAttempt) return <SignInFailureBanner {...signInAttempt} />;
  if (!endReason || endReason === 'signedOut') return null;
  return (
    <Banner
      {...SESSION_END_APPEARANCES[endReason]}
      title={t(`auth.sessionEnds.${endReason}.title`)}
      message={t(`auth.sessionEnds.${endReason}.message`)}
    />
  );
}
