import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Row, Text, Touchable } from '../ui';
import { MonthPickerSheet } from './MonthPickerSheet';
import { MonthStepButtons, type MonthStepProps } from './MonthStepButtons';

interface MonthSelectorProps extends MonthStepProps {
  /** The month of the figures on screen, which trails `month` while that one loads. */
  displayedMonth: string;
  isLoading: boolean;
}

export function MonthSelector({
  displayedMonth,
  isLoading,
  ...stepProps
}: MonthSelectorProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const monthLabel = formatDate(displayedMonth, 'month');
  return (
    <Row justify="space-between">
      <Touchable
        aria-label={`${monthLabel}, ${t('trends.month.choose')}`}
        aria-live="polite"
        onPress={() => setIsPickerVisible(true)}
        style={styles.picker}
      >
        <Text variant="title" style={styles.label}>
          {monthLabel}
        </Text>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <ChevronDown size={20} strokeWidth={2.5} color={colors.accent} />
        )}
      </Touchable>
      <MonthStepButtons {...stepProps} />
      <MonthPickerSheet
        {...stepProps}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
