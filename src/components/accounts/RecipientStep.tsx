import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  parseEmail,
  parseMobilePhone,
} from '../../../server/src/input-rules/account';
import { useIsOffline } from '../../hooks/useStore';
import {
  Column,
  FailureNotice,
  FormTextField,
  Screen,
  SubmitButton,
} from '../ui';
import { PhoneField } from './PhoneField';
import type { Channel, CodeRequest } from './useCodeRequest';

const PARSERS = { sms: parseMobilePhone, email: parseEmail };

interface RecipientStepProps {
  channel: Channel;
  codeRequest: CodeRequest;
  heading: ReactNode;
  channelPicker?: ReactNode;
  /** Rendered below the field, so it never pushes the field under the keyboard. */
  artwork?: ReactNode;
}

export function RecipientStep({
  channel,
  codeRequest,
  heading,
  channelPicker,
  artwork,
}: RecipientStepProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { recipientForm, isSending, error, requestCode } = codeRequest;

  async function submitRecipient() {
    // Only the visible field is validated: the other channel's text is kept but not sent.
    const isValid = await recipientForm.trigger(channel, { shouldFocus: true });
    const recipient = PARSERS[channel](recipientForm.getValues(channel));
    if (isValid && recipient && !isSending && !isOffline) {
      // The code step avoids the keyboard only if it opens after that step has mounted.
      Keyboard.dismiss();
      requestCode({ channel, recipient });
    }
  }

  const fieldProps = {
    control: recipientForm.control,
    name: channel,
    label: t(`accounts.recipient.${channel}.label`),
    rules: {
      validate: (input: string) =>
        PARSERS[channel](input) !== null ||
        t(`accounts.recipient.${channel}.invalid`),
      onChange: () => recipientForm.clearErrors(channel),
    },
    returnKeyType: 'send' as const,
    onSubmitEditing: submitRecipient,
  };

  return (
    <Screen
      footer={
        <>
          <FailureNotice error={error} onRetry={submitRecipient} />
          <SubmitButton
            label={t('accounts.recipient.submit')}
            isBusy={isSending}
            onPress={submitRecipient}
          />
        </>
      }
    >
      {heading}
      <Column gap="lg">
        {channelPicker}
        {channel === 'sms' ? (
          <PhoneField {...fieldProps} />
        ) : (
          <FormTextField
            {...fieldProps}
            placeholder="name@example.com"
            keyboardType="email-address"
            autoComplete="email"
            textContentType="emailAddress"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Column>
      {artwork}
    </Screen>
  );
}
