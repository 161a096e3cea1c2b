import { hasRequiredConsents, type User } from '@gadeuk/contracts/accounts';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAppSelector } from '@/store/hooks';
import { navigateBack } from '@/utils/navigation';
import { CodeStep } from './CodeStep';
import { ConsentStep } from './ConsentStep';
import { MemberBenefitBanner } from './MemberBenefitBanner';
import { PhoneStep } from './PhoneStep';
import type { SentCode } from './sent-code';
import { StepHeading } from './StepHeading';
import { UserContent } from './UserContent';
import { VerifiedStep } from './VerifiedStep';

interface VerificationFlowProps {
  title: string;
  consentHeading: string;
  /** Shown in the header until the user is verified. */
  headerAction?: ReactNode;
}

/** Consent if it is missing, then name and phone, code and result. Every exit goes back. */
export function VerificationFlow({
  title,
  consentHeading,
  headerAction,
}: VerificationFlowProps): ReactNode {
  const isVerified = useAppSelector((state) => state.offlineCache.user?.memberLevel === 'full');
  const [sentCode, setSentCode] = useState<SentCode>();
  const [isChangingNumber, setIsChangingNumber] = useState(false);
  const isEnteringCode = sentCode !== undefined && !isChangingNumber && !isVerified;

  const showPhoneStep = (): void => setIsChangingNumber(true);
  useAndroidBackButton(useIsFocused() && isEnteringCode, showPhoneStep);

  function showCodeStep(nextSentCode: SentCode): void {
    setSentCode(nextSentCode);
    setIsChangingNumber(false);
  }

  function renderStep(user: User): ReactNode {
    if (!hasRequiredConsents(user.consents)) {
      return (
        <ConsentStep
          heading={<StepHeading stage="consent" title={consentHeading} />}
          savedConsents={user.consents}
        >
          <MemberBenefitBanner />
        </ConsentStep>
      );
    }
    if (isVerified) return <VerifiedStep name={user.name} />;
    if (!isEnteringCode) return <PhoneStep sentCode={sentCode} onContinue={showCodeStep} />;
    // The key clears the typed digits and the error of the previous code.
    return (
      <CodeStep
        key={sentCode.expiresAt}
        sentCode={sentCode}
        onResent={showCodeStep}
        onChangeNumber={showPhoneStep}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={title}
        trailing={!isVerified && headerAction}
        onBack={isEnteringCode ? showPhoneStep : navigateBack}
      />
      <UserContent>{renderStep}</UserContent>
    </Screen>
  );
}
