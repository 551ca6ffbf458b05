import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { ListingDetail } from '../../services/api/generated';
import { MarketBadge } from '../listings/MarketBadge';
import { Card, Column, Divider, Row, Text, ValueRow } from '../ui';
import { BandScale } from './BandScale';

const MARKET_BANDS = [
  { level: 'below', color: 'positive' },
  { level: 'fair', color: 'accent' },
  { level: 'above', color: 'warning' },
] as const;

export function PriceCard({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { formatPrice, formatPriceRange } = useFormat();
  const { priceKrw, market } = listing;
  return (
    <Card isLarge>
      <Column gap="xs">
        <Row justify="space-between" canWrap>
          <Text variant="label" color="textSecondary">
            {t('carDetail.price.title')}
          </Text>
          <MarketBadge listing={listing} />
        </Row>
        <Text variant="headline" hasFigures>
          {formatPrice(priceKrw)}
        </Text>
      </Column>
      {market && (
        <>
          {/* The market range fills the middle third of the scale. */}
          <BandScale
            position={
              (1 +
                (priceKrw - market.lowKrw) /
                  Math.max(market.highKrw - market.lowKrw, 1)) /
              3
            }
            bands={MARKET_BANDS.map(({ level, color }) => ({
              label: t(`carDetail.price.${level}`),
              color,
              isActive: level === market.level,
            }))}
          />
          <Divider />
          <ValueRow
            label={t('carDetail.price.range')}
            value={formatPriceRange(market)}
          />
        </>
      )}
    </Card>
  );
}
