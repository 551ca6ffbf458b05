import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { DeletionStatus } from '../../services/api/generated';
import { Card, Column, Divider, IconTile, Row, Text, type Icon } from '../ui';

const ERASED_ITEMS = ['profile', 'cars', 'sales', 'activity'] as const;
const KEPT_ITEMS = ['transactions', 'statistics'] as const;

function ItemList({
  icon,
  tone,
  title,
  items,
}: {
  icon: Icon;
  tone: Tone;
  title: string;
  items: string[];
}) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} size={36} />
      <Column isFlexible gap="xs">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {items.map(item => (
          <Row key={item} align="flex-start">
            <Text aria-hidden variant="caption" color="textTertiary">
              •
            </Text>
            <Column isFlexible>
              <Text variant="caption" color="textSecondary">
                {item}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

/** What the purge erases and keeps. */
export function DeletionScope() {
  const { t } = useTranslation();
  return (
    <Card isLarge>
      <ItemList
        icon={Trash}
        tone="negative"
        title={t('deletion.erased.title')}
        items={ERASED_ITEMS.map(item => t(`deletion.erased.${item}`))}
      />
      <Divider />
      <ItemList
        icon={Archive}
        tone="neutral"
        title={t('deletion.kept.title')}
        items={KEPT_ITEMS.map(item => t(`deletion.kept.${item}`))}
      />
    </Card>
  );
}

/** What a request changes at once for this user. */
export function DeletionEffects({ status }: { status: DeletionStatus }) {
  const { t } = useTranslation();
  const effects = [
    status.visitCount > 0 &&
      t('deletion.effects.visits', { count: status.visitCount }),
    status.offerCount > 0 && t('deletion.effects.offers'),
    status.hasReservation && t('deletion.effects.reservation'),
    useCurrentUser()?.role === 'appraiser' && t('deletion.effects.jobs'),
    t('deletion.effects.trading'),
  ];
  return (
    <ItemList
      icon={CircleAlert}
      tone="warning"
      title={t('deletion.effects.title')}
      items={effects.filter(effect => effect !== false)}
    />
  );
}
