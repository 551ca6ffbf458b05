import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  BANK_CODES,
  BANK_NAMES,
  type BankCode,
} from '../../../server/src/input-rules/payoutAccount';
import { useFormat } from '../../hooks/useFormat';
import { OptionSheet, SelectField } from '../ui';

interface BankFieldProps {
  value: BankCode | null;
  errorMessage?: string;
  onChange(value: BankCode | null): void;
}

export function BankField({ value, errorMessage, onChange }: BankFieldProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('offers.payout.bank')}
        value={value === null ? undefined : localize(BANK_NAMES[value])}
        placeholder={t('offers.payout.chooseBank')}
        errorMessage={errorMessage}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('offers.payout.chooseBank')}
        options={BANK_CODES.map(code => ({
          value: code,
          label: localize(BANK_NAMES[code]),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
