import { useState } from 'react';
import type { SlotAvailability } from '../services/api/generated';

/** The selected slot's start, which becomes null when a refetch shows that the slot has filled. */
export function useSlotSelection(availability: SlotAvailability | undefined) {
  const [slotStart, setSlotStart] = useState<string | null>(null);
  const isAvailable = availability?.days.some(({ slots }) =>
    slots.some(slot => slot.start === slotStart && slot.isAvailable),
  );
  return [isAvailable ? slotStart : null, setSlotStart] as const;
}
