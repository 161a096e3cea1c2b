import { userSchema } from '@gadeuk/contracts/accounts';
import {
  verificationConfirmRequestSchema,
  verificationSendRequestSchema,
  verificationSendResponseSchema,
} from '@gadeuk/contracts/verification';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { confirmVerificationCode, sendVerificationCode } from './verification';

export function registerVerificationRoutes(api: Api, dependencies: Dependencies): void {
  api.post('/verify/send', {
    config: { audience: 'user' },
    schema: {
      summary: 'Send a verification code by SMS',
      body: verificationSendRequestSchema,
      response: { 200: verificationSendResponseSchema },
    },
    handler: ({ userId, body }) => sendVerificationCode(dependencies, userId, body),
  });

  api.post('/verify/confirm', {
    config: { audience: 'user' },
    schema: {
      summary: 'Confirm the code and become a full member',
      body: verificationConfirmRequestSchema,
      response: { 200: userSchema },
    },
    handler: ({ userId, body }) => confirmVerificationCode(dependencies, userId, body.code),
  });
}
