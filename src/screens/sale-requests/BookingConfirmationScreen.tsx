import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VisitCard } from '../../components/sale-requests/VisitCard';
import {
  Button,
  Card,
  Column,
  Divider,
  IconTile,
  ListGroup,
  ListRow,
  PageHeading,
  QueryView,
  Row,
  Screen,
  Skeleton,
} from '../../components/ui';
import {
  VehicleSummary,
  VehicleSummarySkeleton,
} from '../../components/vehicles/VehicleSummary';
import { spacing } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { useGetSaleRequestQuery } from '../../services/api/generated';

const VISIT_SKELETON = (
  <Card isLarge>
    <Skeleton height={14} width="34%" />
    <Skeleton height={30} />
    <Divider />
    <Skeleton height={20} width="70%" />
    <Divider />
    <VehicleSummarySkeleton />
  </Card>
);

export function BookingConfirmationScreen({
  navigation,
  route,
}: RootScreenProps<'BookingConfirmation'>) {
  const { t } = useTranslation();
  const query = useGetSaleRequestQuery({ id: route.params.saleRequestId });
  const footer = (
    <Row align="stretch">
      <Button
        label={t('booking.confirmation.goHomeShort')}
        variant="secondary"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      <Button
        label={t('booking.confirmation.viewRequest')}
        onPress={() => navigation.replace('SaleRequestDetail', route.params)}
        style={styles.primaryAction}
      />
    </Row>
  );
  return (
    <Screen header={<View style={styles.header} />} footer={footer}>
      <Column gap="lg">
        <IconTile icon={CalendarCheck} tone="positive" size={56} />
        <PageHeading
          title={t('booking.confirmation.title')}
          detail={t('booking.confirmation.detail')}
        />
      </Column>
      <QueryView query={query} skeleton={VISIT_SKELETON}>
        {request => (
          <VisitCard request={request} isHighlighted>
            <Divider />
            <VehicleSummary vehicle={request.estimate.vehicle} />
          </VisitCard>
        )}
      </QueryView>
      <ListGroup title={t('booking.confirmation.checklist')}>
        <ListRow
          icon={FileText}
          title={t('booking.confirmation.registration')}
        />
        <ListRow icon={KeyRound} title={t('booking.confirmation.keys')} />
        <ListRow icon={Wrench} title={t('booking.confirmation.records')} />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { height: spacing.md },
  primaryAction: { flex: 1 },
});
