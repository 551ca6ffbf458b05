import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Order } from '../../services/api/generated';
import { formatPhone } from '../../utils/formatPhone';
import { Card, ListGroup, ListRow, Section } from '../ui';
import { OrderedCarHero, OrderedCarRow } from './OrderedCar';
import { OrderTimeline } from './OrderTimeline';
import { PaymentNotice } from './PaymentNotice';
import { Receipt } from './Receipt';

/** The refunds, car, timeline, receipt and delivery address of an order. */
export function OrderRecord({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { listing, priceKrw, delivery } = order;
  const isPending = order.state === 'pending';
  // A declined or failed charge matters only while the deposit is due.
  const noticedPayments = order.payments.filter(
    ({ state }) => !isPending && state !== 'declined' && state !== 'failed',
  );
  return (
    <>
      {noticedPayments.map(({ channel, state }) => (
        <PaymentNotice
          key={channel}
          state={state}
          amountKrw={order.depositKrw}
        />
      ))}
      {isPending || order.state === 'cancelled' ? (
        <Card isLarge>
          <OrderedCarRow listing={listing} priceKrw={priceKrw} />
        </Card>
      ) : (
        <OrderedCarHero listing={listing} priceKrw={priceKrw} />
      )}
      <Section isCompact title={t('orders.progress')}>
        <OrderTimeline order={order} />
      </Section>
      <Receipt order={order} />
      {delivery && (
        <Section isCompact title={t('orders.delivery')}>
          <ListGroup>
            <ListRow
              icon={MapPin}
              title={localize(delivery.address)}
              detail={formatPhone(delivery.contactPhone)}
            />
          </ListGroup>
        </Section>
      )}
    </>
  );
}
