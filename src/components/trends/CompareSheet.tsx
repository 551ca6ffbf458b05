import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useGetCatalogQuery } from '../../services/api/generated';
import { listBrandModels } from '../vehicles/listBrandModels';
import {
  Chip,
  ChipGroup,
  Column,
  QueryView,
  Sheet,
  Skeleton,
  Text,
} from '../ui';

interface CompareSheetProps {
  isVisible: boolean;
  excludedModel: string;
  selectedModel: string | null;
  onSelect(model: string): void;
  onClose(): void;
}

export function CompareSheet({
  excludedModel,
  selectedModel,
  onSelect,
  ...sheetProps
}: CompareSheetProps) {
  const { t } = useTranslation();
  const { language, localize } = useFormat();
  const catalogQuery = useGetCatalogQuery();
  return (
    <Sheet {...sheetProps} title={t('trends.model.compareTitle')}>
      <QueryView query={catalogQuery} skeleton={<Skeleton height={240} />}>
        {({ brands, models }) =>
          brands.map(({ brand, name: brandName }) => (
            <Column key={brand} gap="xs">
              <Text variant="label" color="textSecondary">
                {localize(brandName)}
              </Text>
              <ChipGroup>
                {listBrandModels(models, brand, language)
                  .filter(entry => entry.model !== excludedModel)
                  .map(({ model, name }) => (
                    <Chip
                      key={model}
                      label={localize(name)}
                      isSelected={model === selectedModel}
                      onPress={() => {
                        onSelect(model);
                        sheetProps.onClose();
                      }}
                    />
                  ))}
              </ChipGroup>
            </Column>
          ))
        }
      </QueryView>
    </Sheet>
  );
}
