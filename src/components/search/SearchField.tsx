import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  MAXIMUM_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { fieldStyles, IconButton } from '../ui';
import { VoiceSearchButton } from './VoiceSearchButton';

interface SearchFieldProps {
  /** Read on mount only. Change `key` to replace the text. */
  defaultValue?: string;
  onChangeText?(text: string): void;
  /** Called with the typed text on submit, and with the recognized text after a voice search. */
  onSearch(text: string): void;
}

/** The input is uncontrolled and keeps one typeface, because a write to it interrupts Hangul composition. */
export function SearchField({
  defaultValue = '',
  onChangeText,
  onSearch,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [initialText] = useState(defaultValue);
  const [hasText, setHasText] = useState(initialText !== '');
  const [isFocused, setIsFocused] = useState(false);

  function reportText(text: string) {
    setHasText(text !== '');
    onChangeText?.(text);
  }

  function clearText() {
    inputRef.current?.clear();
    reportText('');
  }

  return (
    <View
      style={[
        fieldStyles.frame,
        styles.frame,
        isFocused && fieldStyles.focused,
      ]}
    >
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        defaultValue={initialText}
        onChangeText={reportText}
        onSubmitEditing={event => onSearch(event.nativeEvent.text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, styles.input]}
      />
      {hasText && (
        <IconButton
          icon={X}
          label={t('search.clear')}
          color="textSecondary"
          onPress={clearText}
        />
      )}
      <VoiceSearchButton onResult={onSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: 0,
    paddingLeft: spacing.lg,
    paddingRight: 3,
    borderRadius: radii.full,
  },
  input: { marginLeft: spacing.sm },
});
