import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TabParamList } from '../navigation/types';

/** Returns a function that goes back to the Buy tab and replaces its search with `params`. */
export function useOpenBuyTab() {
  const navigation = useNavigation();
  return (params: TabParamList['Buy'] = {}) =>
    navigation.navigate('Tabs', { screen: 'Buy', params }, { pop: true });
}

/** The label and handler of a button that opens all cars. */
export function useBrowseCarsAction() {
  const { t } = useTranslation();
  const openBuyTab = useOpenBuyTab();
  return { label: t('listings.browse'), onPress: () => openBuyTab() };
}
