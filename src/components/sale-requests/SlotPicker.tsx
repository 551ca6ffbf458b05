import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { SlotAvailability } from '../../services/api/generated';
import {
  ChoiceGrid,
  Column,
  FieldError,
  Notice,
  Row,
  Skeleton,
  Text,
  Touchable,
} from '../ui';

type Day = SlotAvailability['days'][number];

export function hasFreeSlot(day: Day): boolean {
  return day.slots.some(slot => slot.isAvailable);
}

interface DayTileProps {
  day: Day;
  isSelected: boolean;
  onPress(): void;
}

function DayTile({ day, isSelected, onPress }: DayTileProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isFull = !hasFreeSlot(day);
  const label = formatDate(day.date, 'day');
  return (
    <Touchable
      role="radio"
      aria-label={isFull ? `${label}, ${t('booking.slots.full')}` : label}
      aria-checked={isSelected}
      disabled={isFull}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected, isFull && styles.full]}
    >
      <Text variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
        {isFull ? t('booking.slots.full') : formatDate(day.date, 'weekday')}
      </Text>
      <Text variant="title" hasFigures color={isFull ? 'textTertiary' : 'text'}>
        {formatDate(day.date, 'dayOfMonth')}
      </Text>
    </Touchable>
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

  function selectDay(day: Day) {
    setSelectedDate(day.date);
    if (day !== selectedDay) {
      onChange(null);
    }
  }

  function getUnavailableReason({ start, isAvailable }: Day['slots'][number]) {
    if (start === currentSlotStart) {
      return t('booking.slots.current');
    }
    return isAvailable ? undefined : t('booking.slots.full');
  }

  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary" aria-hidden>
        {formatDate(selectedDay.date, 'month')}
      </Text>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('booking.slots.day')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {days.map(day => (
          <DayTile
            key={day.date}
            day={day}
            isSelected={day === selectedDay}
            onPress={() => selectDay(day)}
          />
        ))}
      </ScrollView>
      <Text
        variant="label"
        color="textSecondary"
        aria-hidden
        style={styles.timeLabel}
      >
        {t('booking.slots.time')}
      </Text>
      <ChoiceGrid
        label={t('booking.slots.time')}
        choices={selectedDay.slots.map(slot => ({
          value: slot.start,
          label: formatDate(slot.start, 'time'),
          unavailableReason: getUnavailableReason(slot),
        }))}
        value={value}
        columnCount={5}
        onChange={onChange}
      />
      <FieldError message={errorMessage} />
    </Column>
  );
}

function TileRowSkeleton({ height }: { height: number }) {
  return (
    <Row justify="space-between" gap="none">
      {[0, 1, 2, 3, 4].map(index => (
        <Skeleton key={index} height={height} width="18.5%" radius="control" />
      ))}
    </Row>
  );
}

export function SlotPickerSkeleton() {
  return (
    <Column gap="sm">
      <Skeleton height={18} width="30%" />
      <TileRowSkeleton height={66} />
      <Column gap="sm" style={styles.timeLabel}>
        <Skeleton height={18} width="24%" />
        <TileRowSkeleton height={47} />
        <TileRowSkeleton height={47} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.page },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
  timeLabel: { marginTop: spacing.sm },
  day: {
    minWidth: 58,
    padding: spacing.sm,
    gap: 2,
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
  full: { opacity: 1, backgroundColor: colors.transparent },
});
