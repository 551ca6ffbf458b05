import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { SlotAvailability } from '../../services/api/generated';
import { Column, FieldError, Notice, Skeleton, Text, Touchable } from '../ui';

type Day = SlotAvailability['days'][number];

function hasFreeSlot(day: Day): boolean {
  return day.slots.some(slot => slot.isAvailable);
}

interface ChoiceProps {
  label: string;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
  style: ViewStyle;
  selectedStyle: ViewStyle;
  children: ReactNode;
}

function Choice({
  label,
  isSelected,
  style,
  selectedStyle,
  ...props
}: ChoiceProps) {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[
        styles.choice,
        style,
        isSelected && selectedStyle,
        props.disabled && styles.unavailable,
      ]}
    />
  );
}

interface SlotPickerProps {
  days: Day[];
  value: string | null;
  onChange(slotStart: string | null): void;
  /** The slot that the request already holds, when rescheduling. */
  currentSlotStart?: string;
  errorMessage?: string;
}

export function SlotPicker({
  days,
  value,
  onChange,
  currentSlotStart,
  errorMessage,
}: SlotPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay =
    days.find(day => day.date === selectedDate) ?? days.find(hasFreeSlot);
  if (!selectedDay) {
    return <Notice tone="warning" message={t('booking.slots.allFull')} />;
  }

  function renderDay(day: Day) {
    const isSelected = day === selectedDay;
    const isFull = !hasFreeSlot(day);
    const label = formatDate(day.date, 'day');
    return (
      <Choice
        key={day.date}
        label={isFull ? `${label}, ${t('booking.slots.full')}` : label}
        isSelected={isSelected}
        disabled={isFull}
        style={styles.day}
        selectedStyle={styles.selectedDay}
        onPress={() => {
          setSelectedDate(day.date);
          if (!isSelected) {
            onChange(null);
          }
        }}
      >
        <Text variant="micro" color={isSelected ? 'accent' : 'textSecondary'}>
          {formatDate(day.date, 'weekday')}
        </Text>
        <Text
          variant="title"
          hasFigures
          color={isFull ? 'textTertiary' : 'text'}
        >
          {formatDate(day.date, 'dayOfMonth')}
        </Text>
        <Text variant="micro" color="textSecondary">
          {isFull
            ? t('booking.slots.full')
            : formatDate(day.date, 'monthShort')}
        </Text>
      </Choice>
    );
  }

  function renderSlot({ start, isAvailable }: Day['slots'][number]) {
    const isCurrent = start === currentSlotStart;
    const isDisabled = isCurrent || !isAvailable;
    const time = formatDate(start, 'time');
    const note = t(`booking.slots.${isCurrent ? 'current' : 'full'}`);
    const enabledColor = start === value ? 'onAccent' : 'text';
    return (
      <View key={start} style={styles.cell}>
        <Choice
          label={isDisabled ? `${time}, ${note}` : time}
          isSelected={start === value}
          disabled={isDisabled}
          style={styles.slot}
          selectedStyle={styles.selectedSlot}
          onPress={() => onChange(start)}
        >
          <Text
            variant="label"
            hasFigures
            color={isDisabled ? 'textTertiary' : enabledColor}
          >
            {time}
          </Text>
          {isDisabled && (
            <Text variant="micro" color={isCurrent ? 'accent' : 'textTertiary'}>
              {note}
            </Text>
          )}
        </Choice>
      </View>
    );
  }

  return (
    <Column>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('booking.slots.day')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {days.map(renderDay)}
      </ScrollView>
      <View
        role="radiogroup"
        aria-label={t('booking.slots.time')}
        style={styles.grid}
      >
        {selectedDay.slots.map(renderSlot)}
      </View>
      <FieldError message={errorMessage} />
    </Column>
  );
}

export function SlotPickerSkeleton() {
  return (
    <>
      <Skeleton height={80} />
      <Skeleton height={160} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.page },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  day: { minWidth: 58, padding: spacing.sm, gap: 2 },
  selectedDay: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
  slot: { flexGrow: 1, minHeight: sizes.touchTarget + spacing.xs },
  selectedSlot: { backgroundColor: colors.accent },
  // Stays legible, because its note says why it cannot be chosen.
  unavailable: { opacity: 1, backgroundColor: colors.transparent },
});
