import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListingCriteria } from '../../services/api/listingPagesApi';
import { Button, OptionSheet } from '../ui';

type Sort = NonNullable<ListingCriteria['sort']>;

const SORTS = [
  'newest',
  'price_asc',
  'price_desc',
  'mileage_asc',
  'year_desc',
] as const;

export function SortButton({
  value = 'newest',
  onChange,
}: {
  value?: Sort;
  onChange(value: Sort): void;
}) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(`listings.sort.${value}`);
  return (
    <>
      <Button
        variant="plain"
        isCompact
        icon={ArrowUpDown}
        label={label}
        aria-label={`${t('listings.sort.title')}, ${label}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('listings.sort.title')}
        options={SORTS.map(sort => ({
          value: sort,
          label: t(`listings.sort.${sort}`),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });
