import { StyleSheet, View } from 'react-native';
import type { BankCode } from '../../../server/src/input-rules/payoutAccount';
import { BANK_APPEARANCES } from '../../constants/banks';
import { radii } from '../../constants/theme';
import { Text } from '../ui';

export function BankMark({ code }: { code: BankCode }) {
  const { monogram, background, isLight } = BANK_APPEARANCES[code];
  return (
    <View aria-hidden style={[styles.mark, { backgroundColor: background }]}>
      <Text
        testID="fixed-size-text"
        variant={monogram.length > 2 ? 'label' : 'bodyStrong'}
        color={isLight ? 'onAccent' : 'text'}
        allowFontScaling={false}
      >
        {monogram}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
