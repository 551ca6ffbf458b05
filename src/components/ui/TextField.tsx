import { useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  colors,
  fontFamilies,
  MAXIMUM_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" aria-live="polite" variant="caption" color="negative">
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          props.readOnly && fieldStyles.readOnlyFrame,
          !!errorMessage && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          // iOS number pads have no return key; this adds a button above them.
          inputAccessoryViewButtonLabel={t('common.done')}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            props.multiline && fieldStyles.multiline,
            props.readOnly && fieldStyles.readOnlyInput,
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {!errorMessage && !!hint && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  formatText = text => text,
  ...props
}: TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> & {
    formatText?(text: string): string;
  }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={text => field.onChange(formatText(text))}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // One typeface in both languages: a font change while typing interrupts Hangul composition.
    fontFamily: fontFamilies.hangul.medium,
    fontSize: 16,
    color: colors.text,
  },
  readOnlyFrame: { borderColor: colors.transparent },
  readOnlyInput: { color: colors.textSecondary },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
