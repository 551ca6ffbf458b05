import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { SaleRequest } from '../../services/api/generated';
import { AccentGlow, Card, Column, Divider, Row, Text } from '../ui';

interface VisitCardProps {
  request: Pick<SaleRequest, 'slotStart' | 'address'>;
  /** True for a visit that is still to come. */
  isHighlighted: boolean;
  /** True for a visit that did not or will not take place at `slotStart`. */
  isCancelled?: boolean;
  children?: ReactNode;
}

export function VisitCard({
  request,
  isHighlighted,
  isCancelled,
  children,
}: VisitCardProps) {
  const { t } = useTranslation();
  const { formatDate, localize } = useFormat();
  return (
    <Card isLarge>
      {isHighlighted && <AccentGlow direction="diagonal" />}
      <Column accessible gap="xs">
        <Text variant="overline" color="textSecondary">
          {t(isCancelled ? 'saleRequests.previousVisit' : 'saleRequests.visit')}
        </Text>
        {isHighlighted ? (
          <Row canWrap align="baseline" justify="space-between">
            <Text variant="title">{formatDate(request.slotStart, 'day')}</Text>
            <Text variant="headline" hasFigures>
              {formatDate(request.slotStart, 'time')}
            </Text>
          </Row>
        ) : (
          <Text
            variant="subtitle"
            color={isCancelled ? 'textSecondary' : 'text'}
            style={isCancelled && styles.cancelled}
          >
            {formatDate(request.slotStart, 'dayTime')}
          </Text>
        )}
      </Column>
      <Divider />
      <Row align="flex-start">
        <Column style={styles.pin}>
          <MapPin size={16} color={colors.textSecondary} />
        </Column>
        <Column isFlexible>
          <Text>{localize(request.address)}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  pin: { paddingTop: 3 },
  cancelled: { textDecorationLine: 'line-through' },
});
