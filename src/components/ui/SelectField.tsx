import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { Column } from './Stack';
import { Text } from './Text';
import { FieldError, fieldStyles } from './TextField';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  errorMessage?: string;
  disabled?: boolean;
  onPress(): void;
}

export function SelectValue({
  value,
  placeholder,
}: Pick<SelectFieldProps, 'value' | 'placeholder'>) {
  return (
    <>
      <Text color={value ? 'text' : 'textTertiary'} style={styles.value}>
        {value ?? placeholder}
      </Text>
      <ChevronDown size={18} color={colors.textSecondary} />
    </>
  );
}

/** A field that shows the current choice and opens a sheet. */
export function SelectField({
  label,
  value,
  placeholder,
  errorMessage,
  ...props
}: SelectFieldProps) {
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Touchable
        {...props}
        aria-label={`${label}, ${value ?? placeholder}`}
        style={[fieldStyles.frame, !!errorMessage && fieldStyles.invalid]}
      >
        <SelectValue value={value} placeholder={placeholder} />
      </Touchable>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
