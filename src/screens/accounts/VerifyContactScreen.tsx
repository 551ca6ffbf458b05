import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../../components/accounts/CodeStep';
import { RecipientStep } from '../../components/accounts/RecipientStep';
import { useCodeRequest } from '../../components/accounts/useCodeRequest';
import { PageHeading } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/types';
import {
  useRequestContactCodeMutation,
  useVerifyContactMutation,
  type CodeSubmission,
} from '../../services/api/generated';
import { formatPhone } from '../../utils/formatPhone';

export function VerifyContactScreen({
  navigation,
  route,
}: RootScreenProps<'VerifyContact'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useCurrentUser();
  // A deep link can carry any value.
  const channel = route.params.channel === 'sms' ? 'sms' : 'email';
  const isReplacement =
    channel === 'sms' ? user?.isPhoneVerified : !!user?.email;
  const [requestContactCode] = useRequestContactCodeMutation();
  const [verifyContact, { isSuccess: isVerified }] = useVerifyContactMutation();
  const codeRequest = useCodeRequest(
    contact => requestContactCode({ contact }).unwrap(),
    user && !user.isPhoneVerified ? formatPhone(user.phone) : '',
  );
  const { sentCode } = codeRequest;

  usePreventRemove(sentCode !== null && !isVerified, codeRequest.resetRequest);

  useEffect(() => {
    if (isVerified) {
      navigation.goBack();
    }
  }, [isVerified, navigation]);

  async function submitCode(codeSubmission: CodeSubmission) {
    await verifyContact({ codeSubmission }).unwrap();
    showToast(t(`accounts.profile.${channel}.done`));
  }

  return sentCode ? (
    <CodeStep
      sentCode={sentCode}
      codeRequest={codeRequest}
      onSubmit={submitCode}
    />
  ) : (
    <RecipientStep
      channel={channel}
      codeRequest={codeRequest}
      heading={
        <PageHeading
          title={t(
            `accounts.profile.${channel}.${isReplacement ? 'replaceTitle' : 'title'}`,
          )}
          detail={t(`accounts.profile.${channel}.detail`)}
        />
      }
    />
  );
}
