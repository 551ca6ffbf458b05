import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useDialPhone } from '../../hooks/useCustomerCenter';
import { formatPhone } from '../../utils/formatPhone';
import { Card, Column, IconButton, IconTile, Row, Text } from '../ui';

export function AppraiserCard({
  name,
  phone,
}: {
  name: string;
  phone: string;
}) {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={BadgeCheck} tone="positive" size={48} />
        <Column accessible isFlexible gap="none">
          <Text variant="micro" color="textSecondary">
            {t('saleRequests.appraiser.role')}
          </Text>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption" color="textSecondary" hasFigures>
            {formatPhone(phone)}
          </Text>
        </Column>
        <IconButton
          icon={Phone}
          label={t('saleRequests.appraiser.call', { name })}
          color="onAccent"
          background="accent"
          onPress={() => dialPhone(formatPhone(phone))}
        />
      </Row>
    </Card>
  );
}
