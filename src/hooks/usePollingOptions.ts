import { useIsFocused } from '@react-navigation/native';

const DEFAULT_INTERVAL_MS = 20_000;

/** There are no push notifications, so the visible screen polls for the staff's and the server's changes. */
export function usePollingOptions(
  isEnabled: boolean,
  intervalMs = DEFAULT_INTERVAL_MS,
) {
  const shouldPoll = useIsFocused() && isEnabled;
  return {
    pollingInterval: shouldPoll ? intervalMs : 0,
    skipPollingIfUnfocused: true,
  };
}
