import type {
  AuthorizationRequest,
  AuthorizationResult,
  PaymentGateway,
} from '@gadeuk/server/modules/payments/payment-gateway';
import { generateDigits } from '@gadeuk/server/utils/secrets';

export class FakePaymentGateway implements PaymentGateway {
  authorizePayment({ token }: AuthorizationRequest): Promise<AuthorizationResult> {
    return Promise.resolve(
      token === 'tok_approve'
        ? { status: 'authorized', approvalNumber: generateDigits(8) }
        : { status: 'declined', reason: 'card_declined', message: '승인이 거절되었습니다' },
    );
  }
}
