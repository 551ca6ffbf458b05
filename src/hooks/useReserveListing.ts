import { useStartCheckoutMutation } from '../services/api/generated';
import { useRequireSignIn } from './useRequireSignIn';

/** Reserves a car, after a guest has signed in, and then calls `onReserved`. */
export function useReserveListing(listingId: string, onReserved: () => void) {
  const requireSignIn = useRequireSignIn();
  const [startCheckout, { isLoading, error, reset }] =
    useStartCheckoutMutation();

  async function sendRequest(replacesReservation: boolean) {
    const { data } = await startCheckout({
      body: { listingId, replacesReservation },
    });
    if (data) {
      onReserved();
    }
  }

  return {
    isLoading,
    error,
    clearError: reset,
    reserveListing: () => requireSignIn(() => sendRequest(false)),
    replaceReservation: () => sendRequest(true),
  };
}
