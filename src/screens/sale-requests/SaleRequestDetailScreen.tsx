import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Headset from 'lucide-react-native/icons/headset';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { OfferActions } from '../../components/offers/OfferActions';
import { OfferDetails } from '../../components/offers/OfferDetails';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { ContactCard } from '../../components/sale-requests/ContactCard';
import { CancelSheet } from '../../components/sale-requests/CancelSheet';
import { RescheduleSheet } from '../../components/sale-requests/RescheduleSheet';
import { SaleRequestSkeleton } from '../../components/sale-requests/SaleRequestSkeleton';
import { SaleStatusBadge } from '../../components/sale-requests/SaleStatusBadge';
import { SaleTimeline } from '../../components/sale-requests/SaleTimeline';
import { SaleVehicleCard } from '../../components/sale-requests/SaleVehicleCard';
import { VisitCard } from '../../components/sale-requests/VisitCard';
import {
  Button,
  Column,
  IconButton,
  PageHeading,
  QueryView,
  Screen,
  Section,
  SubmitButton,
} from '../../components/ui';
import { tones } from '../../constants/theme';
import { useCustomerCenter } from '../../hooks/useCustomerCenter';
import { useSaleRequestQuery } from '../../hooks/useSaleRequests';
import type { RootScreenProps } from '../../navigation/types';
import type { SaleRequest } from '../../services/api/generated';
import { getSaleStatus } from '../../utils/saleProgress';

export function SaleRequestDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SaleRequestDetail'>) {
  const { t } = useTranslation();
  const query = useSaleRequestQuery(route.params.saleRequestId);
  const { callCustomerCenter } = useCustomerCenter();
  const [openSheet, setOpenSheet] = useState<'reschedule' | 'cancel' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const scrollRef = useRef<ScrollView>(null);
  const state = query.currentData?.state;

  // A new state shows in the heading, and Cancel is at the other end of the screen.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [state]);

  function renderFooter(request: SaleRequest) {
    if (request.slotProblem && request.canReschedule) {
      return (
        <SubmitButton
          label={t('saleRequests.reschedule.title')}
          onPress={() => setOpenSheet('reschedule')}
        />
      );
    }
    if (request.state === 'offered' && request.inspection) {
      return <OfferActions request={request} inspection={request.inspection} />;
    }
    if (request.needsPayoutAccount) {
      return (
        <Button
          label={t('offers.payout.add')}
          onPress={() => navigation.navigate('PayoutAccount', route.params)}
        />
      );
    }
    if (request.state === 'paid') {
      return (
        <Button
          label={t('booking.confirmation.goHome')}
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      );
    }
    if (request.state === 'cancelled' || request.state === 'declined') {
      return (
        <Button
          label={t('booking.blocked.newEstimate')}
          onPress={() => navigation.navigate('PlateEntry')}
        />
      );
    }
    return null;
  }

  function renderContent(request: SaleRequest) {
    const status = getSaleStatus(request).name;
    const isVisitUpcoming = status === 'requested' || status === 'scheduled';
    return (
      <>
        <Column align="flex-start">
          <SaleStatusBadge request={request} />
          <PageHeading
            title={t(`saleRequests.status.${status}.title`)}
            detail={t(`saleRequests.status.${status}.detail`)}
          />
        </Column>
        {request.inspection ? (
          <OfferDetails
            request={request}
            inspection={request.inspection}
            onDeadline={query.refetch}
          />
        ) : (
          <Column>
            <VisitCard
              request={request}
              isHighlighted={isVisitUpcoming}
              isCancelled={
                status === 'cancelled' || request.slotProblem !== null
              }
            >
              {isVisitUpcoming && request.canReschedule && (
                <SubmitButton
                  label={t('saleRequests.reschedule.action')}
                  icon={CalendarClock}
                  variant="plain"
                  isCompact
                  style={styles.rescheduleButton}
                  onPress={() => setOpenSheet('reschedule')}
                />
              )}
            </VisitCard>
            {request.appraiser && (
              <ContactCard party="appraiser" {...request.appraiser} />
            )}
            <SaleVehicleCard request={request} />
          </Column>
        )}
        <Section isCompact title={t('saleRequests.progress')}>
          <SaleTimeline request={request} />
        </Section>
        {request.photos.length > 0 && (
          <Section isCompact title={t('saleRequests.photos')}>
            <PhotoStrip photos={request.photos} />
          </Section>
        )}
        {request.canCancel && (
          <SubmitButton
            label={t('saleRequests.cancel.action')}
            variant="destructive"
            onPress={() => setOpenSheet('cancel')}
          />
        )}
        {openSheet === 'reschedule' && (
          <RescheduleSheet request={request} onClose={closeSheet} />
        )}
        {openSheet === 'cancel' && (
          <CancelSheet request={request} onClose={closeSheet} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('saleRequests.detailTitle')}
      headerAction={
        <IconButton
          icon={Headset}
          label={t('common.callCustomerCenter')}
          onPress={callCustomerCenter}
        />
      }
      footer={query.currentData && renderFooter(query.currentData)}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
    >
      <QueryView query={query} skeleton={<SaleRequestSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rescheduleButton: { backgroundColor: tones.accent.background },
});
