import { useTranslation } from 'react-i18next';
import type { CorporateInquiry } from '../../services/api/generated';
import { Card, Column, Text, Timeline, type TimelineStep } from '../ui';

const STEPS = ['send', 'call', 'agree'] as const;
// After a closed inquiry the next step is a new one.
const CURRENT_STEP_INDEXES = { closed: 0, new: 1, contacted: 2 };

/** The steps of an inquiry, marked with the progress of `latestInquiry`. */
export function InquirySteps({
  latestInquiry,
}: {
  latestInquiry?: CorporateInquiry;
}) {
  const { t } = useTranslation();
  const currentIndex = latestInquiry
    ? CURRENT_STEP_INDEXES[latestInquiry.state]
    : 0;

  function getStepStatus(index: number): TimelineStep['status'] {
    if (index === currentIndex) {
      return 'current';
    }
    return index < currentIndex ? 'complete' : 'upcoming';
  }

  return (
    <Column gap="sm">
      <Text role="heading" variant="overline" color="textTertiary">
        {t('corporate.steps.title')}
      </Text>
      <Card>
        <Timeline
          steps={STEPS.map((name, index) => ({
            title: t(`corporate.steps.${name}`),
            status: getStepStatus(index),
          }))}
        />
      </Card>
    </Column>
  );
}
