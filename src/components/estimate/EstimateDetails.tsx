import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { toManualEstimateParams } from '../../hooks/useEstimateRequest';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { Estimate } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import {
  Badge,
  Card,
  Divider,
  Notice,
  Section,
  Text,
  Timeline,
  ValueRow,
} from '../ui';
import { VehicleHero } from '../vehicles/VehicleHero';
import { PriceRange } from './PriceRange';

const NEXT_STEPS = ['booking', 'offer', 'payout'] as const;

function PriceBreakdown({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localize, formatPrice, formatSignedPrice } = useFormat();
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
    <Section
      title={t('estimate.result.breakdown')}
      isCompact
      action={editAction}
    >
      <Card>
        <ValueRow
          label={t('estimate.result.modelValue')}
          value={formatPrice(estimate.modelValueKrw)}
        />
        {estimate.optionLines.map(({ option, name, valueKrw }) => (
          <ValueRow
            key={option}
            label={localize(name)}
            value={
              valueKrw > 0
                ? formatSignedPrice(valueKrw)
                : t('estimate.result.included')
            }
          />
        ))}
        <Divider />
        <ValueRow
          label={t('estimate.result.base')}
          value={formatPrice(estimate.baseKrw)}
          isEmphasized
        />
        <Text variant="caption" color="textTertiary">
          {t('estimate.result.rangeRule')}
        </Text>
      </Card>
    </Section>
  );
}

function PriceBasis({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Section title={t('estimate.result.basis')} isCompact>
      <ValueRow
        label={t('estimate.result.listings')}
        value={formatInteger(estimate.listingCount)}
      />
      <ValueRow
        label={t('estimate.result.dataMonth')}
        value={formatDate(estimate.dataMonth, 'month')}
      />
      <ValueRow
        label={t('estimate.result.date')}
        value={formatDate(estimate.createdAt, 'date')}
      />
      <Notice tone="neutral" message={t('estimate.result.basisDetail')} />
    </Section>
  );
}

export function EstimateDetails({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { formatName, formatSpecs } = useVehicleText();
  const { vehicle } = estimate;
  return (
    <>
      <VehicleHero
        car={vehicle}
        name={formatName(vehicle)}
        detail={formatSpecs(vehicle)}
        badge={
          vehicle.source === 'connected' && (
            <Badge
              icon={Link}
              tone="positive"
              label={t('estimate.result.fromMaker')}
            />
          )
        }
      />
      <PriceRange estimate={estimate} />
      {estimate.isDataThin && (
        <Notice
          tone="warning"
          title={t('estimate.result.thinTitle')}
          message={t('estimate.result.thinDetail')}
        />
      )}
      {vehicle.trimId === null && (
        <Notice message={t('estimate.result.unknownTrim')} />
      )}
      <PriceBreakdown estimate={estimate} />
      <PriceBasis estimate={estimate} />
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
