import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import {
  useGetCatalogQuery,
  type TrendBrandFilter,
} from '../../services/api/generated';

/** Returns a function that gives a brand's catalog name, or a generic one until the catalog loads. */
export function useBrandName() {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { data: catalog } = useGetCatalogQuery();
  return (brand: TrendBrandFilter): string => {
    const entry = catalog?.brands.find(other => other.brand === brand);
    return entry ? localize(entry.name) : t(`trends.brand.${brand}`);
  };
}
