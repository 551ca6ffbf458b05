import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Tip } from '../../services/api/generated';
import { Button } from '../ui';

export function TipActionButton({ action }: Pick<Tip, 'action'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pressHandlers = {
    browseCars: () =>
      navigation.navigate('Tabs', { screen: 'Buy', params: {} }, { pop: true }),
    sellCar: () => navigation.navigate('PlateEntry'),
    marketPrice: () => navigation.navigate('MarketPrice'),
    historyLookup: () => navigation.navigate('HistoryLookup'),
  };
  return (
    <Button
      label={t(`tips.action.${action}`)}
      onPress={pressHandlers[action]}
    />
  );
}
