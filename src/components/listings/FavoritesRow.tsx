import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useFavoritesQuery } from '../../hooks/useFavorites';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { Badge, ListRow } from '../ui';

export function FavoritesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const favoriteCount = useFavoritesQuery().currentData?.items.length ?? 0;
  return (
    <ListRow
      icon={Heart}
      title={t('listings.favorites.title')}
      trailing={favoriteCount > 0 && <Badge label={String(favoriteCount)} />}
      onPress={() => requireSignIn(() => navigation.navigate('Favorites'))}
    />
  );
}
