import { createContext, useContext } from 'react';

export type RequireSignIn = (action?: () => void) => void;

export const RequireSignInContext = createContext<RequireSignIn | null>(null);

/** Returns a function that runs `action` now for a member, or after a guest has signed in. */
export function useRequireSignIn(): RequireSignIn {
  const requireSignIn = useContext(RequireSignInContext);
  if (requireSignIn === null) {
    throw new Error(
      'useRequireSignIn requires an AppNavigationContainer ancestor',
    );
  }
  return requireSignIn;
}
