import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  BANK_CODES,
  BANK_NAMES,
  type BankCode,
} from '../../../server/src/input-rules/payoutAccount';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Row, SelectField, Sheet, Text, Touchable } from '../ui';
import { BankMark } from './BankMark';

interface BankTileProps {
  code: BankCode;
  isSelected: boolean;
  onPress(): void;
}

function BankTile({ code, isSelected, onPress }: BankTileProps) {
  const { t } = useTranslation();
  const name = useFormat().localize(BANK_NAMES[code]);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <BankMark code={code} />
      <Text variant="label" isCentered>
        {t(`offers.shortBankNames.${code}`)}
      </Text>
    </Touchable>
  );
}

interface BankFieldProps {
  value: BankCode | null;
  errorMessage?: string;
  onChange(value: BankCode): void;
}

export function BankField({ value, errorMessage, onChange }: BankFieldProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('offers.payout.chooseBank');
  return (
    <>
      <SelectField
        label={t('offers.payout.bank')}
        value={value === null ? undefined : localize(BANK_NAMES[value])}
        placeholder={title}
        errorMessage={errorMessage}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Row role="radiogroup" aria-label={title} align="stretch" canWrap>
          {BANK_CODES.map(code => (
            <BankTile
              key={code}
              code={code}
              isSelected={code === value}
              onPress={() => {
                onChange(code);
                setIsOpen(false);
              }}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent },
});
