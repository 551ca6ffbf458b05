import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../ui';

/** Links to a model's market price and to its cars in stock. */
export function ModelLinks({ model }: { model: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={ChartSpline}
        tone="accent"
        title={t('marketPrice.title')}
        detail={t('marketPrice.linkDetail')}
        onPress={() => navigation.navigate('MarketPrice', { model })}
      />
      <ListRow
        icon={CarFront}
        tone="accent"
        title={t('marketPrice.carsLink')}
        detail={t('marketPrice.carsLinkDetail')}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Buy', params: { model } },
            { pop: true },
          )
        }
      />
    </ListGroup>
  );
}
