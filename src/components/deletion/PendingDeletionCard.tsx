import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Badge, Card, Column, Divider, Text, Timeline } from '../ui';

export function PendingDeletionCard({
  requestedAt,
  purgeAt,
}: {
  requestedAt: string;
  purgeAt: string;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Card isLarge>
      <Column gap="md" align="flex-start">
        <Badge
          icon={Hourglass}
          tone="warning"
          label={t('deletion.pending.badge')}
        />
        <Column accessible role="heading" gap="xs">
          <Text color="textSecondary">{t('deletion.pending.overline')}</Text>
          <Text variant="headline">{formatDate(purgeAt, 'date')}</Text>
        </Column>
      </Column>
      <Divider />
      <Timeline
        steps={[
          {
            status: 'complete',
            title: t('deletion.pending.requestedStep'),
            detail: formatDate(requestedAt, 'dayTime'),
          },
          {
            status: 'current',
            title: t('deletion.pending.waitingStep'),
            detail: t('deletion.pending.detail'),
          },
          {
            status: 'upcoming',
            title: t('deletion.pending.erasedStep'),
            detail: formatDate(purgeAt, 'dayTime'),
          },
        ]}
      />
    </Card>
  );
}
