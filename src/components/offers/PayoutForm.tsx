import Lock from 'lucide-react-native/icons/lock';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAXIMUM_ACCOUNT_DIGITS,
  MAXIMUM_HOLDER_LENGTH,
  MINIMUM_ACCOUNT_DIGITS,
  parseAccountHolder,
  parseAccountNumber,
} from '../../../server/src/input-rules/payoutAccount';
import { colors } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import {
  useSavePayoutAccountMutation,
  type SaleRequest,
} from '../../services/api/generated';
import {
  Column,
  DiscardGuard,
  FailureNotice,
  FormTextField,
  PageHeading,
  Row,
  Screen,
  SubmitButton,
  Text,
} from '../ui';
import { BankField } from './BankField';

interface PayoutFormProps {
  request: SaleRequest;
  amountKrw: number;
  sellerName: string;
  onSaved(): void;
}

export function PayoutForm({
  request: { id, payoutAccount },
  amountKrw,
  sellerName,
  onSaved,
}: PayoutFormProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const showToast = useToast();
  const [savePayoutAccount, { error }] = useSavePayoutAccountMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      bankCode: payoutAccount?.bankCode ?? null,
      number: '',
      holder: payoutAccount?.holder ?? sellerName,
    },
  });
  const bank = useController({
    control,
    name: 'bankCode',
    rules: { required: t('offers.payout.bankRequired') },
  });

  const saveAccount = handleSubmit(async ({ bankCode, number, holder }) => {
    if (bankCode === null) {
      return;
    }
    const { data } = await savePayoutAccount({
      id,
      body: { bankCode, number, holder },
    });
    if (data) {
      showToast(t('offers.payout.saved'));
      onSaved();
    }
  });

  return (
    <Screen
      title={t('offers.payout.title')}
      footer={
        <>
          <FailureNotice error={error} />
          <SubmitButton
            label={t('offers.payout.submit')}
            isBusy={formState.isSubmitting}
            onPress={() => saveAccount()}
          />
        </>
      }
    >
      <PageHeading
        title={t('offers.payout.heading', { amount: formatPrice(amountKrw) })}
        detail={t('offers.payout.detail')}
      />
      <Column gap="lg">
        <BankField
          value={bank.field.value}
          errorMessage={bank.fieldState.error?.message}
          onChange={bank.field.onChange}
        />
        <FormTextField
          control={control}
          name="number"
          label={t('offers.payout.number')}
          hint={
            payoutAccount
              ? t('offers.payout.numberChangeHint', {
                  digits: payoutAccount.maskedNumber.replace(/\D/g, ''),
                })
              : t('offers.payout.numberHint')
          }
          inputMode="numeric"
          autoComplete="off"
          rules={{
            validate: text =>
              parseAccountNumber(text ?? '') !== null ||
              t('offers.payout.invalidNumber', {
                minimum: MINIMUM_ACCOUNT_DIGITS,
                maximum: MAXIMUM_ACCOUNT_DIGITS,
              }),
          }}
        />
        <FormTextField
          control={control}
          name="holder"
          label={t('offers.payout.holder')}
          hint={t('offers.payout.holderHint')}
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
          rules={{
            validate: text =>
              parseAccountHolder(text ?? '') !== null ||
              t('offers.payout.invalidHolder', {
                maximum: MAXIMUM_HOLDER_LENGTH,
              }),
          }}
        />
      </Column>
      <Row>
        <Lock size={16} color={colors.positive} />
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {t('offers.payout.privacy')}
          </Text>
        </Column>
      </Row>
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
}
