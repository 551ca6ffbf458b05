import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useFavoriteToggle } from '../../hooks/useFavorites';
import { useIsOffline } from '../../hooks/useStore';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { ListingSummary } from '../../services/api/generated';
import { IconButton } from '../ui';

interface FavoriteButtonProps {
  listing: ListingSummary;
  /** Use `scrim` over a picture. */
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({ listing, ...props }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const { formatName } = useVehicleText();
  const { isFavorite, toggleFavorite } = useFavoriteToggle(listing);
  return (
    <IconButton
      {...props}
      icon={Heart}
      label={t(`listings.favorites.${isFavorite ? 'remove' : 'add'}`, {
        name: formatName(listing),
      })}
      color={isFavorite ? 'favorite' : 'text'}
      isFilled={isFavorite}
      disabled={useIsOffline()}
      onPress={toggleFavorite}
    />
  );
}
