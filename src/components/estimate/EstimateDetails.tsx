import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toManualEstimateParams } from '../../hooks/useEstimateRequest';
import { useFormat } from '../../hooks/useFormat';
import type { Estimate } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import {
  Card,
  Divider,
  Notice,
  Section,
  Text,
  Timeline,
  ValueRow,
} from '../ui';
import { EstimateBreakdown } from './EstimateBreakdown';
import { EstimateHero } from './EstimateHero';

const NEXT_STEPS = ['booking', 'offer', 'payout'] as const;

function PriceBasis({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Card>
      <ValueRow
        label={t('estimate.result.listings')}
        value={t('estimate.result.listingCount', {
          total: formatInteger(estimate.listingCount),
        })}
      />
      <ValueRow
        label={t('estimate.result.dataMonth')}
        value={formatDate(estimate.dataMonth, 'month')}
      />
      <ValueRow
        label={t('estimate.result.date')}
        value={formatDate(estimate.createdAt, 'date')}
      />
      <Divider />
      <Text variant="caption" color="textSecondary">
        {t('estimate.result.basisDetail')}
      </Text>
    </Card>
  );
}

export function EstimateDetails({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editAction = {
    label: t('estimate.result.edit'),
    onPress: () =>
      navigation.navigate(
        'ManualEstimate',
        toManualEstimateParams(estimate.vehicle),
        { pop: true },
      ),
  };
  return (
    <>
      <EstimateHero estimate={estimate} />
      {estimate.isDataThin && (
        <Notice
          tone="warning"
          title={t('estimate.result.thinTitle')}
          message={t('estimate.result.thinDetail')}
        />
      )}
      {estimate.vehicle.trimId === null && (
        <Notice
          message={t('estimate.result.unknownTrim')}
          action={{
            ...editAction,
            label: t('estimate.manual.trimPlaceholder'),
          }}
        />
      )}
      <Section
        title={t('estimate.result.breakdown')}
        isCompact
        action={editAction}
      >
        <EstimateBreakdown estimate={estimate} />
      </Section>
      <Section title={t('estimate.result.basis')} isCompact>
        <PriceBasis estimate={estimate} />
      </Section>
      <Section title={t('estimate.result.steps')} isCompact>
        <Timeline
          steps={NEXT_STEPS.map((step, index) => ({
            title: t(`estimate.result.${step}`),
            detail: t(`estimate.result.${step}Detail`),
            status: index === 0 ? 'current' : 'upcoming',
          }))}
        />
      </Section>
    </>
  );
}
