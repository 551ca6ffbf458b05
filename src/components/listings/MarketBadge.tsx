import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { ListingSummary } from '../../services/api/generated';
import { Badge } from '../ui';

const APPEARANCES = {
  below: { tone: 'positive', icon: ArrowDown },
  fair: { tone: 'accent', icon: Check },
  above: { tone: 'neutral', icon: ArrowUp },
} as const;

/** Compares the price with the engine's market price. Renders nothing for a car that the engine does not cover. */
export function MarketBadge({
  listing: { market },
}: {
  listing: Pick<ListingSummary, 'market'>;
}) {
  const { t } = useTranslation();
  if (!market) {
    return null;
  }
  const percent = Math.round(
    (Math.abs(market.differenceKrw) / market.marketPriceKrw) * 100,
  );
  return (
    <Badge
      {...APPEARANCES[market.level]}
      label={t(`listings.market.${market.level}`, { percent })}
    />
  );
}
