import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useDialPhone } from '../../hooks/useCustomerCenter';
import { formatPhone } from '../../utils/formatPhone';
import { Card, Column, IconButton, IconTile, Row, Text } from '../ui';

const PARTY_ICONS = {
  appraiser: { icon: BadgeCheck, tone: 'positive' },
  seller: { icon: UserRound, tone: 'accent' },
} as const;

interface ContactCardProps {
  party: keyof typeof PARTY_ICONS;
  name: string;
  phone: string;
}

/** The other party of a visit, with a call button. */
export function ContactCard({ party, name, phone }: ContactCardProps) {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  return (
    <Card>
      <Row gap="md">
        <IconTile {...PARTY_ICONS[party]} size={48} />
        <Column accessible isFlexible gap="none">
          <Text variant="micro" color="textSecondary">
            {t(`saleRequests.${party}.role`)}
          </Text>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatPhone(phone)}
          </Text>
        </Column>
        <IconButton
          icon={Phone}
          label={t(`saleRequests.${party}.call`, { name })}
          color="onAccent"
          background="accent"
          onPress={() => dialPhone(formatPhone(phone))}
        />
      </Row>
    </Card>
  );
}
