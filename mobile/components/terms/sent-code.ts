import type {
  VerificationSendRequest,
  VerificationSendResponse,
} from '@gadeuk/contracts/verification';

export interface SentCode extends VerificationSendResponse {
  recipient: VerificationSendRequest;
  isResend: boolean;
}
