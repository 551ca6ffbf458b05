export interface SmsGateway {
  /** `phone` is in E.164 format. */
  sendSms(phone: string, text: string): Promise<void>;
}
