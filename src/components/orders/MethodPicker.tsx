import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import type { PaymentMethod } from '../../services/api/generated';
import { Row, Section, Text, Touchable } from '../ui';

const METHODS = [
  { method: 'instalment', MethodIcon: CalendarRange },
  { method: 'card', MethodIcon: CreditCard },
  { method: 'cash', MethodIcon: Landmark },
] as const;

interface MethodPickerProps {
  value: PaymentMethod;
  hasCards: boolean;
  onChange(method: PaymentMethod): void;
}

export function MethodPicker({ value, hasCards, onChange }: MethodPickerProps) {
  const { t } = useTranslation();
  const title = t('checkout.method.title');
  const methods = METHODS.filter(({ method }) => hasCards || method !== 'card');
  return (
    <Section title={title}>
      <Row role="radiogroup" aria-label={title} align="stretch">
        {methods.map(({ method, MethodIcon }) => {
          const isSelected = method === value;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={method}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(method)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <MethodIcon size={24} color={colors[color]} />
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.1}
                isCentered
              >
                {t(`checkout.method.${method}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="caption" color="textSecondary">
        {t(`checkout.methodDetail.${value}`)}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
});
