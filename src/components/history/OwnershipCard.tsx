import Landmark from 'lucide-react-native/icons/landmark';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { HistoryReport } from '../../services/api/generated';
import { Card, Column, GradientFill, IconTile, Row, Text } from '../ui';
import { PlateBadge } from '../vehicles/PlateBadge';

export const STATUS_APPEARANCES = {
  normal: { icon: ShieldCheck, tone: 'positive' },
  mortgaged: { icon: Landmark, tone: 'warning' },
  seized: { icon: ShieldAlert, tone: 'negative' },
} as const;

export function OwnershipCard({
  report: { plate, ownershipStatus, fetchedAt },
}: {
  report: HistoryReport;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { icon, tone } = STATUS_APPEARANCES[ownershipStatus];
  return (
    <Card isLarge>
      <GradientFill
        direction="diagonal"
        stops={[
          { offset: 0, color: colors[tone], opacity: 0.16 },
          { offset: 0.7, color: colors[tone], opacity: 0 },
        ]}
      />
      <Row align="flex-start" justify="space-between">
        <IconTile icon={icon} tone={tone} size={56} />
        <PlateBadge plate={plate} />
      </Row>
      <Column gap="xs">
        <Text variant="overline" color="textSecondary">
          {t('history.ownership')}
        </Text>
        <Text role="heading" variant="headline" color={tone}>
          {t(`history.status.${ownershipStatus}.name`)}
        </Text>
      </Column>
      <Text>{t(`history.status.${ownershipStatus}.meaning`)}</Text>
      <Text variant="caption" color="textSecondary">
        {t('history.asOf', { date: formatDate(fetchedAt, 'date') })}
      </Text>
    </Card>
  );
}
