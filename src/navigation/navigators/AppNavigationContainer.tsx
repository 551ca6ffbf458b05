import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'react-redux';
import { colors } from '../../constants/theme';
import {
  RequireSignInContext,
  type RequireSignIn,
} from '../../hooks/useRequireSignIn';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { endSession } from '../../store/sessionThunks';
import type { RootState } from '../../store/store';
import type { RootStackParamList } from '../types';
import { linking } from './linking';

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.surface,
    primary: colors.accent,
  },
};

/** Opens Sign in for guests and after a 401, and resumes the interrupted action when it closes. */
export function AppNavigationContainer({
  initialState,
  children,
}: {
  initialState?: InitialState;
  children: ReactNode;
}) {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const isExpired = useAppSelector(state => state.session.isExpired);
  const pendingSignIn = useRef<{ action?: () => void } | null>(null);

  const requireSignIn = useCallback<RequireSignIn>(
    action => {
      if (store.getState().session.token !== null) {
        return action?.();
      }
      pendingSignIn.current = { action };
      navigation.navigate('SignIn');
    },
    [navigation, store],
  );

  useEffect(() => {
    if (isExpired) {
      requireSignIn();
    }
  }, [isExpired, requireSignIn]);

  function settlePendingSignIn(state: InitialState | undefined) {
    const pending = pendingSignIn.current;
    if (
      pending === null ||
      state?.routes.some(route => route.name === 'SignIn')
    ) {
      return;
    }
    pendingSignIn.current = null;
    const { session } = store.getState();
    if (session.token !== null) {
      pending.action?.();
    } else if (session.isExpired) {
      dispatch(endSession());
    }
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={settlePendingSignIn}
    >
      <RequireSignInContext value={requireSignIn}>
        {children}
      </RequireSignInContext>
    </NavigationContainer>
  );
}
