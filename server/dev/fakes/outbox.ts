import type { Mailer } from '../../src/gateways/mailer.js';
import type { SmsGateway } from '../../src/gateways/smsGateway.js';

export interface OutboxMessage {
  recipient: string;
  text: string;
  code: string | null;
}

/** Records e-mail and SMS messages instead of delivering them. */
export interface Outbox extends Mailer, SmsGateway {
  messages: OutboxMessage[];
  getLatestCode(recipient: string): string | null;
}

export function createOutbox(
  onMessage?: (message: OutboxMessage) => void,
): Outbox {
  const messages: OutboxMessage[] = [];

  async function recordMessage(recipient: string, text: string): Promise<void> {
    const message = {
      recipient,
      text,
      code: /\b\d{6}\b/.exec(text)?.[0] ?? null,
    };
    messages.push(message);
    onMessage?.(message);
  }

  return {
    messages,
    sendMail: ({ to, text }) => recordMessage(to, text),
    sendSms: recordMessage,
    getLatestCode: recipient =>
      messages.findLast(message => message.recipient === recipient)?.code ??
      null,
  };
}
