import type { SmsGateway, SmsMessage } from '../modules/accounts/sms-gateway';

const DEFAULT_TIMEOUT_MS = 5_000;
/** One UCS-2 message. By default, Kannel accepts a longer text and truncates it. */
const MAX_TEXT_LENGTH = 70;

interface KannelOptions {
  /** The address of smsbox's sendsms port, such as `http://kannel:13013`. */
  url: string;
  username: string;
  password: string;
  /** A number that is registered with the carrier as a sender. */
  sender: string;
  timeoutMs?: number;
}

export class KannelSmsGateway implements SmsGateway {
  constructor(private readonly options: KannelOptions) {}

  async sendMessage({ phone, text }: SmsMessage): Promise<void> {
    if (text.length > MAX_TEXT_LENGTH) {
      throw new Error(
        `text must have at most ${MAX_TEXT_LENGTH} characters, received ${text.length}`,
      );
    }
    const { url, username, password, sender, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    const query = new URLSearchParams({
      username,
      password,
      from: sender,
      to: phone,
      text,
      // Without both, Kannel accepts the message and corrupts its Hangul. Coding 2 is UCS-2.
      coding: '2',
      charset: 'UTF-8',
    });
    const response = await fetch(new URL(`/cgi-bin/sendsms?${query}`, url), {
      signal: AbortSignal.timeout(timeoutMs),
    });
    // The body is discarded, because it can repeat the phone number.
    await response.body?.cancel();
    if (response.status !== 202) throw new Error(`Kannel returned HTTP ${response.status}`);
  }
}
