import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../constants/theme';
import { CarArtwork } from '../artwork';
import { Button, Card, Column, PageHeading } from '../ui';

// On a shorter screen the artwork would push the button under the tab bar.
const MINIMUM_HEIGHT_FOR_ARTWORK = 700;

export function NoStockState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRoomForArtwork =
    useWindowDimensions().height >= MINIMUM_HEIGHT_FOR_ARTWORK;
  return (
    <Column gap="section" style={styles.state}>
      {hasRoomForArtwork && (
        <Card isLarge isFlush>
          <CarArtwork bodyType="fastback" hasBackdrop style={styles.artwork} />
        </Card>
      )}
      <PageHeading
        overline={t('listings.noStock.overline')}
        title={t('listings.noStock.title')}
        detail={t('listings.noStock.detail')}
      />
      <Button
        label={t('listings.noStock.action')}
        onPress={() => navigation.navigate('PlateEntry')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingTop: spacing.md },
  artwork: { aspectRatio: 16 / 9 },
});
