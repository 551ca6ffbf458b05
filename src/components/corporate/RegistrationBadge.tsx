import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';
import type { Registration } from './BusinessFields';

const STATE_TONES = {
  missing: 'warning',
  pending: 'warning',
  verified: 'positive',
  rejected: 'negative',
} as const;

export function RegistrationBadge({
  registration,
}: {
  registration: Registration;
}) {
  const { t } = useTranslation();
  const state = registration?.state ?? 'missing';
  return (
    <Badge
      label={t(`corporate.registrationStates.${state}`)}
      tone={STATE_TONES[state]}
    />
  );
}
