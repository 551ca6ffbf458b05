import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useAppSelector } from '../../hooks/useStore';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Renders a members' screen, or a sign-in prompt for a guest who arrived by deep link. */
export function MemberGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const hasSession = useAppSelector(state => state.session.userId !== null);
  if (hasSession) {
    return children;
  }
  return (
    <Screen>
      <EmptyState
        icon={LockKeyhole}
        title={t('common.memberGate.title')}
        detail={t('common.memberGate.detail')}
        action={{ label: t('common.signIn'), onPress: () => requireSignIn() }}
      />
    </Screen>
  );
}
