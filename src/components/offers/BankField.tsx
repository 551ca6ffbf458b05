import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  BANK_CODES,
  BANK_NAMES,
  type BankCode,
} from '../../../server/src/input-rules/payoutAccount';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Row, SelectField, Sheet, Text, Touchable } from '../ui';

/** Matches "KB" in "KB Kookmin Bank", "S" in "Shinhan Bank" and "iM" in "iM Bank". */
const INITIALS_PATTERN = /^[a-z]?[A-Z]+/;

interface BankTileProps {
  code: BankCode;
  isSelected: boolean;
  onPress(): void;
}

function BankTile({ code, isSelected, onPress }: BankTileProps) {
  const name = useFormat().localize(BANK_NAMES[code]);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <View aria-hidden style={styles.initials}>
        <Text variant="label" color="accent" maxFontSizeMultiplier={1}>
          {INITIALS_PATTERN.exec(BANK_NAMES[code].en)?.[0]}
        </Text>
      </View>
      <Text variant="label" isCentered>
        {name}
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
  initials: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tones.accent.background,
  },
});
