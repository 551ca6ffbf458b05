import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { useConnectedCar } from '../../hooks/useConnectedCar';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { formatPlate } from '../../utils/formatPlate';
import { Badge, ListRow } from '../ui';

/** The My Page rows for My cars and the connected car. */
export function MyCarRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { link, isSupported } = useConnectedCar();
  return (
    <>
      <ListRow
        icon={CarFront}
        title={t('estimate.myCars.title')}
        onPress={() => requireSignIn(() => navigation.navigate('MyCars'))}
      />
      {(isSupported || link) && (
        <ListRow
          icon={Link}
          title={t('connectedCar.title')}
          detail={link && formatPlate(link.plate)}
          trailing={
            link?.isExpired && (
              <Badge label={t('connectedCar.expired')} tone="warning" />
            )
          }
          onPress={() =>
            requireSignIn(() => navigation.navigate('ConnectedCar'))
          }
        />
      )}
    </>
  );
}
