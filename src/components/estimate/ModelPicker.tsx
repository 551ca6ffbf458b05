import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { Catalog, CatalogModel } from '../../services/api/generated';
import { listBrandModels } from '../vehicles/listBrandModels';
import { Card, Row, Section, SegmentedControl, Text } from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';

interface ModelPickerProps {
  catalog: Catalog;
  initialBrand?: CatalogModel['brand'];
  onChoose(model: CatalogModel): void;
}

/** A brand switch above that brand's models. */
export function ModelGrid({
  catalog,
  initialBrand = 'main',
  onChoose,
}: ModelPickerProps) {
  const { t } = useTranslation();
  const { language, localize } = useFormat();
  const [brand, setBrand] = useState(initialBrand);
  const models = listBrandModels(catalog.models, brand, language);
  return (
    <>
      <SegmentedControl
        label={t('estimate.manual.brand')}
        options={catalog.brands.map(entry => ({
          value: entry.brand,
          label: localize(entry.name),
        }))}
        value={brand}
        onChange={value => setBrand(value)}
      />
      <Row canWrap align="stretch" justify="space-between" style={styles.grid}>
        {models.map(model => (
          <Card
            key={model.model}
            aria-label={localize(model.name)}
            onPress={() => onChoose(model)}
            style={styles.tile}
          >
            <ModelArtwork car={model} />
            <Text variant="bodyStrong" isCentered>
              {localize(model.name)}
            </Text>
          </Card>
        ))}
      </Row>
      <Text variant="caption" color="textTertiary">
        {t('estimate.manual.modelMissing')}
      </Text>
    </>
  );
}

export function ModelPicker(props: ModelPickerProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('estimate.manual.model')}>
      <ModelGrid {...props} />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: 0, rowGap: spacing.md },
  tile: { width: '48.4%', gap: spacing.xs, padding: spacing.md },
});
