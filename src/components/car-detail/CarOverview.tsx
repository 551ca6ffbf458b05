import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useListingText } from '../../hooks/useListingText';
import type { ListingDetail } from '../../services/api/generated';
import { ListingStateBadge } from '../listings/ListingStateBadge';
import { Badge, Column, Notice, Row, Text } from '../ui';

function AvailabilityNotice({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { state, isReservedByViewer, reservedUntil } = listing;
  const time = reservedUntil && formatDate(reservedUntil, 'time');
  if (state === 'available') {
    return null;
  }
  if (state === 'reserved' && isReservedByViewer) {
    return (
      <Notice
        message={t(`carDetail.state.${time ? 'yoursUntil' : 'yours'}`, {
          time,
        })}
      />
    );
  }
  return (
    <Notice
      tone={state === 'sold' ? 'neutral' : 'warning'}
      message={t(`carDetail.state.${time ? 'reservedUntil' : state}`, { time })}
    />
  );
}

/** The car's name, its hashtags and whether it can be bought. */
export function CarOverview({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { formatName, formatSpecs } = useListingText();
  const { brand, brandName, hashtags, state, history } = listing;
  return (
    <Column>
      <Column gap="sm">
        <Row canWrap>
          <Badge
            icon={BadgeCheck}
            tone={brand === 'premium' ? 'warning' : 'accent'}
            label={t('carDetail.certified', { brand: localize(brandName) })}
          />
          <ListingStateBadge state={state} />
        </Row>
        <Text role="heading" variant="headline">
          {formatName(listing)}
        </Text>
        <Text color="textSecondary">{formatSpecs(listing)}</Text>
        {hashtags.length > 0 && (
          <Row canWrap>
            {hashtags.map(({ code, name }) => (
              <Text key={code} variant="label" color="accent">
                #{localize(name)}
              </Text>
            ))}
          </Row>
        )}
      </Column>
      <AvailabilityNotice listing={listing} />
      {history && history.ownershipStatus !== 'normal' && (
        <Notice
          tone="warning"
          message={t(`history.status.${history.ownershipStatus}.meaning`)}
        />
      )}
    </Column>
  );
}
