import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { SaleRequestSummary } from '../../services/api/generated';
import { formatPlate } from '../../utils/formatPlate';
import { Card, Column, Row, Text } from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';
import { SaleStatusBadge } from './SaleStatusBadge';

/** A paid, declined, expired or cancelled sale in the list. */
export function ClosedSaleCard({ request }: { request: SaleRequestSummary }) {
  const navigation = useNavigation();
  const { formatDate, formatPrice } = useFormat();
  const { formatName } = useVehicleText();
  const { vehicle } = request.estimate;
  return (
    <Card
      onPress={() =>
        navigation.navigate('SaleRequestDetail', { saleRequestId: request.id })
      }
    >
      <Row justify="space-between" canWrap>
        <SaleStatusBadge request={request} />
        <Text variant="caption" color="textSecondary">
          {formatDate(request.updatedAt, 'date')}
        </Text>
      </Row>
      <Row gap="md">
        <Column isFlexible gap="none">
          <Text variant="bodyStrong">{formatName(vehicle)}</Text>
          {!!vehicle.plate && (
            <Text variant="caption" color="textSecondary">
              {formatPlate(vehicle.plate)}
            </Text>
          )}
          {request.finalOfferKrw !== null && (
            <Text
              variant="bodyStrong"
              color={request.state === 'paid' ? 'text' : 'textSecondary'}
              hasFigures
            >
              {formatPrice(request.finalOfferKrw)}
            </Text>
          )}
        </Column>
        <View style={styles.artwork}>
          <ModelArtwork car={vehicle} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ artwork: { width: '36%' } });
