import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, PageHeading, Screen } from '../../components/ui';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <PageHeading overline={t('home.overline')} title={t('home.headline')} />
      <Button
        label={t('home.sell.title')}
        onPress={() => navigation.navigate('PlateEntry')}
      />
    </Screen>
  );
}
