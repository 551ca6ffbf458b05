import { useTranslation } from 'react-i18next';
import { parseDeposit } from '../../../server/src/input-rules/deposit';
import type { CheckoutFormState } from '../../hooks/useCheckoutForm';
import { useFormat } from '../../hooks/useFormat';
import type { Checkout } from '../../services/api/generated';
import { Chip, ChipGroup, Column, FormNumberField } from '../ui';

export function DepositFields({
  checkout: { depositRange, depositPresets },
  state,
}: {
  checkout: Checkout;
  state: CheckoutFormState;
}) {
  const { t } = useTranslation();
  const { formatExactPrice } = useFormat();
  const rangeMessage = t('checkout.deposit.invalid', {
    minimum: formatExactPrice(depositRange.minimumKrw),
    maximum: formatExactPrice(depositRange.maximumKrw),
  });
  return (
    <Column gap="xs">
      <FormNumberField
        control={state.form.control}
        name="depositKrw"
        label={t('checkout.deposit.title')}
        hint={t('checkout.deposit.hint')}
        unit={t('checkout.deposit.unit')}
        selectTextOnFocus
        rules={{
          validate: () =>
            parseDeposit(state.form.getValues('depositKrw'), depositRange) !==
              null || rangeMessage,
        }}
      />
      <ChipGroup>
        {depositPresets.map(({ percent, amountKrw }) => (
          <Chip
            key={percent}
            label={`${percent}%`}
            isSelected={amountKrw === state.depositKrw}
            onPress={() =>
              state.form.setValue('depositKrw', String(amountKrw), {
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
