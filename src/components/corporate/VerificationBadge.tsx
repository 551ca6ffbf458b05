import { useCorporateOverviewQuery } from '../../hooks/useCorporateOverview';
import type { User } from '../../services/api/generated';
import { RegistrationBadge } from './RegistrationBadge';

/** The verification state of a member who chose the corporate type or submitted a business. Otherwise nothing. */
export function VerificationBadge({ user }: { user: User }) {
  const overview = useCorporateOverviewQuery().currentData;
  const isApplicant =
    user.role === 'member' &&
    (user.accountType === 'corporate' || !!overview?.registration);
  return isApplicant && overview ? (
    <RegistrationBadge registration={overview.registration} />
  ) : null;
}
