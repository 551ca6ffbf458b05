import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import {
  CODE_LENGTH,
  removeSeparators,
} from '../../../server/src/input-rules/account';
import { colors, radii } from '../../constants/theme';
import { fieldStyles, Row, Text } from '../ui';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One cell per digit, beneath a single invisible input, so that paste and code autofill work. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string) {
    const digits = removeSeparators(text).replace(/\D/g, '');
    // Digits that overflow the cells replace the code: a paste after a typo, or a second attempt.
    const isReplacement =
      digits.length > CODE_LENGTH && digits.startsWith(value);
    const code = digits
      .slice(isReplacement ? value.length : 0)
      .slice(0, CODE_LENGTH);
    if (code !== value) {
      onChange(code);
    }
  }

  return (
    <View>
      <Row aria-hidden align="stretch">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index < value.length && styles.filled,
              isFocused && index === value.length && fieldStyles.focused,
              isInvalid && fieldStyles.invalid,
            ]}
          >
            <Text variant="headline" hasFigures maxFontSizeMultiplier={1.2}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('accounts.code.label')}
        value={value}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        keyboardAppearance="dark"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        textContentType="oneTimeCode"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.surfaceRaised },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
