import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../../components/accounts/CodeStep';
import { RecipientStep } from '../../components/accounts/RecipientStep';
import { SignInArtwork } from '../../components/accounts/SignInArtwork';
import {
  SignUpStep,
  type SignUpValues,
} from '../../components/accounts/SignUpStep';
import {
  useCodeRequest,
  type Channel,
} from '../../components/accounts/useCodeRequest';
import {
  FieldSkeleton,
  LoadingState,
  PageHeading,
  Screen,
  SegmentedControl,
  Skeleton,
} from '../../components/ui';
import {
  useAppDispatch,
  useAppSelector,
  useIsSignedIn,
} from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/types';
import {
  useGetCapabilitiesQuery,
  useRequestSignInCodeMutation,
  useSignUpMutation,
  useVerifySignInCodeMutation,
  type CodeSubmission,
} from '../../services/api/generated';
import { startSession } from '../../store/sessionThunks';

const CHANNELS: Channel[] = ['sms', 'email'];

/** Recipient, code and sign-up are steps of one route, so closing it returns to the interrupted screen. */
export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isSignedIn = useIsSignedIn();
  const isExpired = useAppSelector(state => state.session.isExpired);
  const capabilities = useGetCapabilitiesQuery();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [signUp] = useSignUpMutation();

  const [chosenChannel, setChosenChannel] = useState<Channel>('sms');
  const [signUpToken, setSignUpToken] = useState<string | null>(null);
  const codeRequest = useCodeRequest(contact =>
    requestSignInCode({ contact }).unwrap(),
  );
  const signUpForm = useForm<SignUpValues>({
    defaultValues: { name: '', phone: '', accountType: 'individual' },
  });
  const { sentCode } = codeRequest;

  function returnToRecipientStep() {
    setSignUpToken(null);
    codeRequest.resetRequest();
  }

  // Covers the header button, Android's back button and the iOS back gesture.
  usePreventRemove(sentCode !== null && !isSignedIn, returnToRecipientStep);

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  async function submitCode(codeSubmission: CodeSubmission) {
    const result = await verifySignInCode({ codeSubmission }).unwrap();
    if (result.status === 'signedIn') {
      await dispatch(
        startSession(result.session.token, result.session.user.id),
      );
    } else {
      setSignUpToken(result.signUpToken);
    }
  }

  if (sentCode && signUpToken) {
    const submitSignUp = async (values: SignUpValues) => {
      const { token, user } = await signUp({
        signUpRequest: { ...values, signUpToken },
      }).unwrap();
      await dispatch(startSession(token, user.id));
      showToast(t('accounts.signUp.done', { name: user.name }));
    };
    return (
      <SignUpStep
        form={signUpForm}
        verifiedContact={sentCode.contact}
        onSubmit={submitSignUp}
        onRestart={returnToRecipientStep}
      />
    );
  }
  if (sentCode) {
    return (
      <CodeStep
        sentCode={sentCode}
        codeRequest={codeRequest}
        onSubmit={submitCode}
      />
    );
  }

  const heading = isExpired ? (
    <PageHeading
      overline={t('accounts.recipient.expiredOverline')}
      title={t('accounts.recipient.expiredTitle')}
      detail={t('accounts.recipient.expiredDetail')}
    />
  ) : (
    <PageHeading
      overline={t('accounts.recipient.overline')}
      title={t('accounts.recipient.title')}
      detail={t('accounts.recipient.detail')}
    />
  );
  if (capabilities.isLoading) {
    return (
      <Screen>
        {heading}
        <LoadingState>
          <Skeleton height={46} radius="control" />
          <FieldSkeleton />
        </LoadingState>
      </Screen>
    );
  }
  const hasSms = capabilities.data?.hasSms ?? false;
  return (
    <RecipientStep
      channel={hasSms ? chosenChannel : 'email'}
      codeRequest={codeRequest}
      heading={heading}
      artwork={<SignInArtwork />}
      channelPicker={
        hasSms && (
          <SegmentedControl
            label={t('accounts.recipient.method')}
            options={CHANNELS.map(value => ({
              value,
              label: t(`accounts.recipient.${value}.tab`),
            }))}
            value={chosenChannel}
            onChange={channel => {
              setChosenChannel(channel);
              codeRequest.resetRequest();
            }}
          />
        )
      }
    />
  );
}
