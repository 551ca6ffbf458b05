import { useEffect, useState } from 'react';
import { parseMileage } from '../../server/src/input-rules/mileage';
import {
  useGetMileageQuoteQuery,
  type AppraiserJob,
} from '../services/api/generated';
import { useIsOffline } from './useStore';

const DEBOUNCE_MS = 350;

export interface MileageCorrection {
  /** deferred: the quote failed, and the submission will price it. unsupported: the engine no longer prices the car. */
  status:
    'empty' | 'unchanged' | 'loading' | 'deferred' | 'unsupported' | 'priced';
  /** Zero unless `status` is `priced`. */
  amountKrw: number;
}

/** Quotes the price of the difference between `mileageText` and the mileage of the estimate. */
export function useMileageCorrection(
  job: AppraiserJob,
  mileageText: string,
): MileageCorrection {
  const isOffline = useIsOffline();
  const mileageKm = parseMileage(mileageText);
  const [debouncedKm, setDebouncedKm] = useState(mileageKm);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedKm(mileageKm), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [mileageKm]);

  const isUnchanged = mileageKm === job.estimate.vehicle.mileageKm;
  const skip = mileageKm === null || isUnchanged || mileageKm !== debouncedKm;
  const { currentData: quote, isError } = useGetMileageQuoteQuery(
    { id: job.id, mileage: String(mileageKm) },
    { skip },
  );

  function getStatus(): MileageCorrection['status'] {
    if (mileageKm === null) {
      return 'empty';
    }
    if (isUnchanged) {
      return 'unchanged';
    }
    if (quote) {
      return quote.amountKrw === null ? 'unsupported' : 'priced';
    }
    return isError || isOffline ? 'deferred' : 'loading';
  }

  return { status: getStatus(), amountKrw: quote?.amountKrw ?? 0 };
}
