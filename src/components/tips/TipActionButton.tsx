import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenBuyTab } from '../../hooks/useOpenBuyTab';
import type { Tip } from '../../services/api/generated';
import { Button } from '../ui';

export function TipActionButton({ action }: Pick<Tip, 'action'>) {
  const { t } = useTranslation();
  const openBuyTab = useOpenBuyTab();
  const navigation = useNavigation();
  const pressHandlers = {
    browseCars: () => openBuyTab(),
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
