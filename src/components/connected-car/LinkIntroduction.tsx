import Gauge from 'lucide-react-native/icons/gauge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { CarArtwork } from '../artwork';
import { Card, ListGroup, ListRow, PageHeading } from '../ui';

const BENEFITS = [
  { name: 'specs', icon: Gauge },
  { name: 'privacy', icon: ShieldCheck },
  { name: 'control', icon: Unlink },
] as const;

export function LinkIntroduction() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeading
        title={t('connectedCar.headline')}
        detail={t('connectedCar.detail')}
      />
      <Card isLarge isFlush>
        <CarArtwork bodyType="fastback" hasBackdrop />
      </Card>
      <ListGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="accent"
            title={t(`connectedCar.${name}`)}
            detail={t(`connectedCar.${name}Detail`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
