import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { groupDigits } from '../../utils/formatNumbers';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export type FormNumberFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> & {
    unit: string;
  };

/** A form field for a whole number. It shows thousands separators, which its value omits. */
export function FormNumberField<Values extends FieldValues>({
  control,
  name,
  rules,
  unit,
  ...props
}: FormNumberFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      keyboardType="number-pad"
      returnKeyType="done"
      autoComplete="off"
      {...props}
      ref={field.ref}
      value={groupDigits(field.value)}
      onChangeText={text => field.onChange(text.replace(/,/g, ''))}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      trailing={<Text color="textSecondary">{unit}</Text>}
    />
  );
}
