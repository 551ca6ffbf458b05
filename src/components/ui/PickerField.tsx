import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Button } from './Button';
import { SelectField, SelectValue } from './SelectField';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text, useFontFamily } from './Text';
import { fieldStyles } from './TextField';

interface PickerFieldProps<Value> {
  label: string;
  options: Array<{ value: Value; label: string }>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** The platform's picker in the frame of a field: a wheel in a sheet on iOS, a dropdown elsewhere. */
export function PickerField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: PickerFieldProps<Value>) {
  const { t } = useTranslation();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const fontFamily = useFontFamily(
    'medium',
    options.map(option => option.label).join(''),
  );
  const valueLabel = options.find(option => option.value === value)?.label;
  const closeWheel = () => setIsWheelOpen(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(_value, index) => {
        const option = options[index];
        if (option) {
          onChange(option.value);
        }
      }}
      style={isWheel ? undefined : styles.dropdown}
      itemStyle={[styles.wheelItem, { fontFamily }]}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          {...option}
          color={colors.text}
          style={isWheel ? undefined : styles.dropdownItem}
        />
      ))}
    </Picker>
  );

  if (isWheel) {
    return (
      <>
        <SelectField
          label={label}
          value={valueLabel}
          placeholder={label}
          onPress={() => setIsWheelOpen(true)}
        />
        <Sheet
          isVisible={isWheelOpen}
          title={label}
          onClose={closeWheel}
          footer={<Button label={t('common.done')} onPress={closeWheel} />}
        >
          {picker}
        </Sheet>
      </>
    );
  }
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View>
        <View aria-hidden style={fieldStyles.frame}>
          <SelectValue value={valueLabel} placeholder={label} />
        </View>
        {picker}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The closed dropdown cannot be themed, so it lies transparent over the frame and takes the taps.
  // TalkBack skips a view whose opacity is exactly 0.
  dropdown: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: colors.transparent,
    backgroundColor: colors.surfaceRaised,
  },
  dropdownItem: { color: colors.text, backgroundColor: colors.surfaceRaised },
  wheelItem: { color: colors.text, fontSize: 18 },
});
