import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { SaleRequest } from '../../services/api/generated';
import {
  countCompletedSteps,
  listRemainingSteps,
} from '../../utils/saleProgress';
import { Timeline, type TimelineStep } from '../ui';

/** The recorded events with their times, then the steps that remain. */
export function SaleTimeline({ request }: { request: SaleRequest }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const pastSteps = request.events.map(
    ({ state, reason, createdAt }): TimelineStep => {
      const isSetback =
        countCompletedSteps(state) === 0 ||
        (reason !== null && reason !== 'rescheduled');
      return {
        title: t(`saleRequests.steps.${reason ?? state}`),
        detail: formatDate(createdAt, 'dayTime'),
        status: isSetback ? 'terminated' : 'complete',
      };
    },
  );

  function describeCurrentStep(): string | undefined {
    if (request.state === 'scheduled') {
      return formatDate(request.slotStart, 'dayTime');
    }
    if (request.state === 'offered' && request.offerExpiresAt !== null) {
      return t('offers.decideBy', {
        time: formatDate(request.offerExpiresAt, 'dayTime'),
      });
    }
    return request.needsPayoutAccount
      ? t('offers.payout.noAccountDetail')
      : undefined;
  }

  const remainingNames = listRemainingSteps(request.state);
  const remainingSteps = (
    request.slotProblem
      ? (['newSlot', ...remainingNames] as const)
      : remainingNames
  ).map((name, index): TimelineStep => ({
    title: t(`saleRequests.nextSteps.${name}`),
    detail:
      index === 0 && !request.slotProblem ? describeCurrentStep() : undefined,
    status: index === 0 ? 'current' : 'upcoming',
  }));
  return <Timeline steps={[...pastSteps, ...remainingSteps]} />;
}
