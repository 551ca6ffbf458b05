import { useState } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { parsePlate } from '../../../server/src/input-rules/plate';
import {
  applyOpacity,
  colors,
  fontFamilies,
  radii,
  spacing,
} from '../../constants/theme';
import { Column, FieldError, Text } from '../ui';

const PLACEHOLDER_COLOR = applyOpacity(colors.background, 0.56);

/** The taegeuk on the blue band of a Korean plate. */
function PlateEmblem() {
  return (
    <Svg width={20} height={20} viewBox="0 0 20 20">
      <Circle
        cx={10}
        cy={10}
        r={9}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
      />
      <Path
        d="M1 10a9 9 0 0 1 18 0a4.5 4.5 0 0 0-9 0a4.5 4.5 0 0 1-9 0z"
        fill={colors.text}
      />
    </Svg>
  );
}

type PlateFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> & { isOptional?: boolean; hint?: string; onSubmit(): void };

/** A form field drawn as a Korean number plate. Its value is the text as typed. */
export function PlateField<Values extends FieldValues>({
  isOptional,
  hint,
  onSubmit,
  ...controllerProps
}: PlateFieldProps<Values>) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({
    ...controllerProps,
    rules: {
      validate: text =>
        parsePlate(text) !== null ||
        (isOptional && text.trim() === '') ||
        t('estimate.plate.invalid'),
    },
  });
  const [initialText] = useState(field.value);
  const label = t(
    isOptional ? 'estimate.manual.plate' : 'estimate.plate.label',
  );
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.holder,
          isFocused && styles.focused,
          fieldState.invalid && styles.invalid,
        ]}
      >
        <View style={styles.plate}>
          <View aria-hidden style={styles.band}>
            <PlateEmblem />
            <Text variant="micro" maxFontSizeMultiplier={1}>
              KOR
            </Text>
          </View>
          {/* Uncontrolled and without maxLength, because either would break Hangul composition. */}
          <TextInput
            ref={field.ref}
            aria-label={label}
            defaultValue={initialText}
            placeholder={t('estimate.plate.placeholder')}
            placeholderTextColor={PLACEHOLDER_COLOR}
            selectionColor={colors.accentDeep}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            keyboardAppearance="dark"
            returnKeyType="go"
            maxFontSizeMultiplier={1}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={() => onSubmit()}
            style={styles.input}
          />
          <View style={styles.bolt} />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
      {!fieldState.error && !!hint && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  holder: {
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  plate: {
    flexDirection: 'row',
    height: 72,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  band: {
    width: 36,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    backgroundColor: colors.accentDeep,
  },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.hangul.extraBold,
    fontSize: 32,
    color: colors.background,
  },
  bolt: {
    alignSelf: 'center',
    width: 8,
    height: 8,
    marginRight: spacing.md,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.background, 0.25),
  },
});
