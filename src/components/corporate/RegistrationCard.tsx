import Building from 'lucide-react-native/icons/building-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBusinessNumber } from '../../../server/src/input-rules/corporate';
import { useCustomerCenter } from '../../hooks/useCustomerCenter';
import {
  AccentGlow,
  Button,
  Card,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Text,
} from '../ui';
import type { Registration } from './BusinessFields';
import { BusinessSheet } from './BusinessSheet';
import { RegistrationBadge } from './RegistrationBadge';

export function BusinessSummary({
  registration,
}: {
  registration: NonNullable<Registration>;
}) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={Building} size={48} />
      <Column isFlexible gap="xs">
        <Text variant="subtitle">{registration.company}</Text>
        <Row canWrap>
          <Text variant="caption" color="textSecondary">
            {formatBusinessNumber(registration.businessNo)}
          </Text>
          <RegistrationBadge registration={registration} />
        </Row>
      </Column>
    </Row>
  );
}

/** The member's business and its verification, or the invitation to submit one. */
export function RegistrationCard({
  registration,
}: {
  registration: Registration;
}) {
  const { t } = useTranslation();
  const { phone, callCustomerCenter } = useCustomerCenter();
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);
  return (
    <>
      {registration ? (
        <Card isLarge>
          <AccentGlow direction="diagonal" />
          <BusinessSummary registration={registration} />
          <Text variant="caption" color="textSecondary">
            {t(`corporate.registrationDetails.${registration.state}`)}
          </Text>
          {registration.state !== 'verified' && (
            <Button
              label={t('corporate.registration.change')}
              variant="secondary"
              isCompact
              onPress={startEditing}
            />
          )}
          {registration.state === 'rejected' && !!phone && (
            <Button
              label={t('common.callCustomerCenter')}
              variant="plain"
              isCompact
              onPress={callCustomerCenter}
            />
          )}
        </Card>
      ) : (
        <ListGroup>
          <ListRow
            icon={Building}
            tone="accent"
            title={t('corporate.registration.verify')}
            detail={t('corporate.registration.verifySummary')}
            onPress={startEditing}
          />
        </ListGroup>
      )}
      <BusinessSheet
        registration={registration}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
