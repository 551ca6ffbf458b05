import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import type { Catalog } from '../../../services/api/generated';
import { listBrandModels } from '../../vehicles/listBrandModels';
import type { ListingCriteria } from '../../../services/api/listingPagesApi';
import { toggleItem } from '../../../services/api/listingCriteria';
import {
  ChipRow,
  Column,
  Row,
  SegmentedControl,
  Text,
  Touchable,
} from '../../ui';
import { ModelArtwork } from '../../vehicles/ModelArtwork';

interface ModelFilterProps {
  catalog: Catalog;
  criteria: ListingCriteria;
  /** Shows the models as a grid instead of one scrolling row. */
  isExpanded: boolean;
  onChange(changes: ListingCriteria): void;
}

export function ModelFilter({
  catalog,
  criteria,
  isExpanded,
  onChange,
}: ModelFilterProps) {
  const { t } = useTranslation();
  const { language, localize } = useFormat();
  const getModels = (brand: ListingCriteria['brand']) =>
    catalog.brands
      .filter(entry => !brand || entry.brand === brand)
      .flatMap(entry => listBrandModels(catalog.models, entry.brand, language));

  function chooseBrand(brand: ListingCriteria['brand']) {
    const models = getModels(brand)
      .map(({ model }) => model)
      .filter(model => criteria.models?.includes(model));
    onChange({ brand, models });
  }

  const tiles = getModels(criteria.brand).map(entry => {
    const isSelected = !!criteria.models?.includes(entry.model);
    return (
      <Touchable
        key={entry.model}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() =>
          onChange({ models: toggleItem(criteria.models, entry.model) })
        }
        style={[
          styles.tile,
          isExpanded && styles.gridTile,
          isSelected && styles.selected,
        ]}
      >
        <ModelArtwork car={entry} />
        <Row gap="xs" justify="center">
          {isSelected && (
            <Check size={12} strokeWidth={3} color={colors.accent} />
          )}
          <Text
            variant="label"
            color={isSelected ? 'accent' : 'text'}
            isCentered
            style={styles.name}
          >
            {localize(entry.name)}
          </Text>
        </Row>
      </Touchable>
    );
  });

  return (
    <Column>
      <SegmentedControl
        label={t('listings.filter.brand')}
        options={[
          { value: 'all' as const, label: t('listings.filter.allBrands') },
          ...catalog.brands.map(({ brand, name }) => ({
            value: brand,
            label: localize(name),
          })),
        ]}
        value={criteria.brand ?? 'all'}
        onChange={value => chooseBrand(value === 'all' ? undefined : value)}
      />
      {isExpanded ? (
        <Row canWrap gap="none" align="stretch" style={styles.grid}>
          {tiles.map(tile => (
            <View key={tile.key} style={styles.cell}>
              {tile}
            </View>
          ))}
        </Row>
      ) : (
        <ChipRow>{tiles}</ChipRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  tile: {
    width: 100,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  gridTile: { width: '100%', flexGrow: 1 },
  selected: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
  name: { flexShrink: 1 },
});
