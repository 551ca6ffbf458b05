import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { ListingDetail } from '../../services/api/generated';
import { Button, ListGroup, ListRow, Notice, Section } from '../ui';
import { STATUS_APPEARANCES } from './OwnershipCard';

/** The public summary of a listed car's history report. */
export function HistorySection({
  listing: { plate, history },
}: {
  listing: ListingDetail;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { formatDate, formatPrice } = useFormat();
  const heading = {
    overline: t('history.summary.overline'),
    title: t('history.summary.title'),
  };
  if (!history) {
    return (
      <Section {...heading}>
        <Notice
          tone="warning"
          title={t('history.noRecord.title')}
          message={t('history.noRecord.detail')}
        />
      </Section>
    );
  }
  const {
    ownershipStatus,
    accidentCount,
    lastMaintenanceDate,
    lastInspection,
  } = history;
  const noEntries = t('history.noEntries');
  return (
    <Section
      {...heading}
      detail={t('history.asOf', {
        date: formatDate(history.fetchedAt, 'date'),
      })}
    >
      <ListGroup>
        <ListRow
          {...STATUS_APPEARANCES[ownershipStatus]}
          title={t('history.ownership')}
          detail={t(`history.status.${ownershipStatus}.name`)}
        />
        <ListRow
          icon={TriangleAlert}
          tone={accidentCount > 0 ? 'warning' : 'neutral'}
          title={t('history.accidents')}
          detail={
            accidentCount > 0
              ? t('history.summary.accidents', {
                  count: accidentCount,
                  cost: formatPrice(history.accidentCostKrw),
                })
              : noEntries
          }
        />
        <ListRow
          icon={Wrench}
          title={t('history.maintenance')}
          detail={
            lastMaintenanceDate
              ? t('history.summary.maintenance', {
                  count: history.maintenanceCount,
                  date: formatDate(lastMaintenanceDate, 'date'),
                })
              : noEntries
          }
        />
        <ListRow
          icon={ClipboardCheck}
          tone={lastInspection?.result === 'fail' ? 'warning' : 'neutral'}
          title={t('history.inspections')}
          detail={
            lastInspection
              ? `${t(`history.result.${lastInspection.result}`)} · ${formatDate(lastInspection.date, 'date')}`
              : noEntries
          }
        />
      </ListGroup>
      <Button
        variant="secondary"
        label={t('history.summary.open')}
        onPress={() =>
          requireSignIn(() => navigation.navigate('HistoryReport', { plate }))
        }
      />
    </Section>
  );
}
