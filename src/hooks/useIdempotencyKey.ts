import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

/** One key per mounted form, so a retry after a timeout creates nothing twice. */
export function useIdempotencyKey(): string {
  const [idempotencyKey] = useState(() => nanoid());
  return idempotencyKey;
}
