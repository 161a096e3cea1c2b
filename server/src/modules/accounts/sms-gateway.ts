export interface SmsMessage {
  /** Digits only, such as `01012345678`. */
  phone: string;
  text: string;
}

export interface SmsGateway {
  /** Rejects when the gateway does not accept the message. */
  sendMessage(message: SmsMessage): Promise<void>;
}
