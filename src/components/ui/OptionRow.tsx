import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { Sheet, type SheetProps } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  detail,
  leading,
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <Column isFlexible gap="none">
        <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </Column>
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
    </Touchable>
  );
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'onClose'
> {
  options: Array<
    { value: Value } & Pick<OptionRowProps, 'label' | 'detail' | 'leading'>
  >;
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A sheet that closes when one option is chosen. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function chooseOption(chosenValue: Value) {
    onChange(chosenValue);
    sheetProps.onClose();
  }
  return (
    <Sheet {...sheetProps}>
      <Column gap="xs" role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value: optionValue, ...option }) => (
          <OptionRow
            key={String(optionValue)}
            {...option}
            isSelected={optionValue === value}
            onPress={() => chooseOption(optionValue)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  radio: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  selectedRadio: {
    borderWidth: 6,
    borderColor: colors.accent,
    backgroundColor: colors.text,
  },
  selected: { backgroundColor: tones.accent.background },
});
