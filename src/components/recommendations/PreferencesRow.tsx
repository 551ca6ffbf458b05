import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { ListRow } from '../ui';

export function PreferencesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (
    <ListRow
      icon={SlidersHorizontal}
      title={t('recommendations.preferences.title')}
      onPress={() => requireSignIn(() => navigation.navigate('Preferences'))}
    />
  );
}
