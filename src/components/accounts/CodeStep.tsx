import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseOneTimeCode } from '../../../server/src/input-rules/account';
import { spacing } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useIsOffline } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { CodeSubmission } from '../../services/api/generated';
import { formatCountdown } from '../../utils/formatDates';
import { formatPhone } from '../../utils/formatPhone';
import {
  Column,
  FailureNotice,
  FieldError,
  Notice,
  PageHeading,
  Row,
  Screen,
  SubmitButton,
  Text,
} from '../ui';
import { CodeInput } from './CodeInput';
import type { CodeRequest, SentCode } from './useCodeRequest';

interface CodeStepProps {
  sentCode: SentCode;
  codeRequest: CodeRequest;
  /** Rejects with the request's failure. */
  onSubmit(submission: CodeSubmission): Promise<void>;
}

export function CodeStep({ sentCode, codeRequest, onSubmit }: CodeStepProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { contact } = sentCode;
  const resendSeconds = useSecondsUntil(sentCode.resendAtMs);
  const expirySeconds = useSecondsUntil(sentCode.expiresAtMs);
  const isExpired = expirySeconds <= 0;
  const form = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: {
      validate: code =>
        parseOneTimeCode(code) !== null || t('accounts.code.invalid'),
    },
  });
  const { isSubmitting } = form.formState;

  const { submitForm, submitError, clearSubmitError } = useFormSubmit(
    form,
    async ({ code }) => {
      await onSubmit({ contact, code });
    },
  );

  function changeCode(code: string) {
    form.setValue('code', code);
    form.clearErrors();
    if (parseOneTimeCode(code) !== null && !isSubmitting && !isOffline) {
      submitForm();
    }
  }

  async function resendCode() {
    clearSubmitError();
    if (await codeRequest.requestCode(contact)) {
      form.reset();
      showToast(t('accounts.code.resent'));
    }
  }

  return (
    <Screen
      footer={
        <>
          <FailureNotice
            error={submitError ?? codeRequest.error}
            onRetry={submitError ? submitForm : resendCode}
          />
          {isExpired ? (
            <SubmitButton
              label={t('accounts.code.requestNew')}
              isBusy={codeRequest.isSending}
              onPress={resendCode}
            />
          ) : (
            <SubmitButton
              label={t('accounts.code.submit')}
              isBusy={isSubmitting}
              onPress={() => submitForm()}
            />
          )}
        </>
      }
    >
      <Column gap="none">
        <PageHeading
          title={t('accounts.code.title')}
          detail={t(`accounts.code.sentBy.${contact.channel}`)}
        />
        <Text variant="bodyStrong">
          {contact.channel === 'sms'
            ? formatPhone(contact.recipient)
            : contact.recipient}
        </Text>
      </Column>
      <Column gap="sm">
        <CodeInput
          value={field.value}
          isInvalid={fieldState.invalid}
          onChange={changeCode}
        />
        <FieldError message={fieldState.error?.message} />
        {isExpired ? (
          <Notice tone="warning" message={t('accounts.code.expired')} />
        ) : (
          <Row justify="space-between" canWrap gap="none">
            <Text variant="caption" color="textSecondary" hasFigures>
              {t('accounts.code.expiresIn', {
                time: formatCountdown(expirySeconds),
              })}
            </Text>
            {resendSeconds > 0 ? (
              <Text
                variant="caption"
                color="textTertiary"
                hasFigures
                style={styles.countdown}
              >
                {t('accounts.code.resendIn', { seconds: resendSeconds })}
              </Text>
            ) : (
              <SubmitButton
                label={t('accounts.code.resend')}
                variant="plain"
                isCompact
                isBusy={codeRequest.isSending}
                onPress={resendCode}
                style={styles.resend}
              />
            )}
          </Row>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
  resend: { paddingHorizontal: 0 },
});
