import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../ui';

export function useBrowseCarsAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('checkout.ended.browse'),
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Buy' }, { pop: true }),
  };
}

export function BrowseCarsButton({ variant }: Pick<ButtonProps, 'variant'>) {
  return <Button {...useBrowseCarsAction()} variant={variant} />;
}
