import type { SmsGateway, SmsMessage } from '@gadeuk/server/modules/accounts/sms-gateway';

export class FakeSmsGateway implements SmsGateway {
  /** Newest first. */
  readonly messages: SmsMessage[] = [];
  isAvailable = true;

  sendMessage(message: SmsMessage): Promise<void> {
    if (!this.isAvailable) return Promise.reject(new Error('FakeSmsGateway.isAvailable is false'));
    this.messages.unshift(message);
    return Promise.resolve();
  }
}
