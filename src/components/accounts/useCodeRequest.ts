import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { CodeDelivery, Contact } from '../../services/api/generated';

export type Channel = Contact['channel'];

export interface SentCode {
  contact: Contact;
  resendAtMs: number;
  expiresAtMs: number;
}

/** The state that the recipient and code steps share. It outlives both, so stepping back keeps the input. */
export function useCodeRequest(
  sendRequest: (contact: Contact) => Promise<CodeDelivery>,
  initialPhone = '',
) {
  const recipientForm = useForm<Record<Channel, string>>({
    defaultValues: { sms: initialPhone, email: '' },
  });
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  /** Resolves to whether the server accepted the request. */
  async function requestCode(contact: Contact): Promise<boolean> {
    setIsSending(true);
    setError(null);
    try {
      const delivery = await sendRequest(contact);
      setSentCode({
        contact,
        resendAtMs: Date.now() + delivery.resendAfterSeconds * 1000,
        expiresAtMs: Date.now() + delivery.expiresInSeconds * 1000,
      });
      return true;
    } catch (failure) {
      setError(failure);
      return false;
    } finally {
      setIsSending(false);
    }
  }

  function resetRequest() {
    setSentCode(null);
    setError(null);
  }

  return {
    recipientForm,
    sentCode,
    isSending,
    error,
    requestCode,
    resetRequest,
  };
}

export type CodeRequest = ReturnType<typeof useCodeRequest>;
